import { getInitialURL, getLinkingURL } from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

async function collectLaunchLinks(launchUrl) {
  getLinkingURL.mockReturnValue(launchUrl);
  getInitialURL.mockResolvedValue(launchUrl);
  const urls = [];
  links.subscribe((url) => urls.push(url));
  await new Promise((resolve) => setTimeout(resolve));
  return urls;
}

it('reports the link that launched the app', async () => {
  expect(await collectLaunchLinks('cocuyo://tickets')).toEqual(['cocuyo://tickets']);
});

it('reports nothing after a launch from the icon', async () => {
  expect(await collectLaunchLinks(null)).toEqual([]);
});
