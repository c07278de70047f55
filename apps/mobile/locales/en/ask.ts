export const ask = {
  title: 'Ask',
  placeholder: 'What do you feel like?',
  examplesTitle: 'Ask in your own words',
  examples: {
    salsa: 'Salsa nearby',
    rooftop: 'A rooftop with cocktails and a view',
    beer: 'Craft beer, open now',
    tonight: 'Somewhere to dance tonight',
    dinner: 'A romantic dinner with wine',
  },
  noMatch: 'No places match; try fewer words.',
  noMatchHint: 'A kind of music, a dish or a neighborhood works well.',
  searchEverywhere: 'Search in all cities',
  reasons: {
    name: 'Matches the name',
    description: 'Mentions “%{text}”',
    nearby: 'Nearby',
    open_now: 'Open now',
    open_tonight: 'Open tonight',
  },
};
