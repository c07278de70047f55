export const profile = {
  description: 'What guests see about the venue in the app.',
  details: 'Details',
  category: 'Category',
  categories: { club: 'Club', bar: 'Bar', restaurant: 'Restaurant' },
  about: 'Description',
  tags: 'Tags',
  tagsHint: 'Separate them with commas: salsa, terraza, música en vivo',
  acceptsReservations: 'Take table reservations',
  location: 'Location',
  address: 'Address',
  neighborhood: 'Neighborhood',
  city: 'City',
  coordinates: 'Coordinates',
  coordinatesHint: 'Paste them from a map: 4.6486, -74.0628',
  arrivalNotes: 'Arrival notes',
  arrivalNotesHint: 'How to find the door, parking, dress code',
  stampCard: 'Stamp card',
  stampCardHint:
    'Guests get one stamp a night, on admission or on a payment. A full card adds the reward to their voucher, and the venue funds it.',
  stampGoal: 'Stamps to fill the card',
  stampReward: 'Reward',
  stampMinimum: 'Minimum payment for a stamp',
};

export const hours = {
  title: 'Opening hours',
  description: 'In Bogotá time. A closing time before the opening time falls on the next day.',
  weekdays: {
    monday: 'Monday',
    tuesday: 'Tuesday',
    wednesday: 'Wednesday',
    thursday: 'Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
    sunday: 'Sunday',
  },
  open: 'Opens',
  close: 'Closes',
  closed: 'Closed',
  addShift: 'Add shift',
  removeShift: 'Remove shift',
};

export const photos = {
  title: 'Photos',
  description: 'Up to %{limit} JPEG, PNG or WebP photos of at most %{megabytes} MB each.',
  add: 'Add photos',
  photo: 'Photo %{number}',
  cover: 'Cover photo',
  makeCover: 'Use as cover',
  removeTitle: 'Remove this photo?',
  removeMessage: 'Guests will no longer see it.',
  removed: 'Photo removed',
  emptyTitle: 'No photos yet',
  empty: 'Add one: it is the first thing that guests see in Explore.',
};

export const team = {
  description:
    'Staff scan tickets and charge guests in the app. Managers also use this back office.',
  role: 'Role',
  addStaff: 'Add staff',
  appointManager: 'Appoint manager',
  add: 'Add to the team',
  addHint: 'Each person first signs up in the Cocuyo app and verifies their email.',
  added: '%{name} is on the team',
  removeTitle: 'Remove %{name}?',
  removeMessage: 'They lose access to this venue at once, and keep their own account.',
  removed: '%{name} no longer has access',
  emptyTitle: 'Nobody is on the team yet',
};
