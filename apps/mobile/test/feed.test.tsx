import { act, fireEvent, screen } from '@testing-library/react-native';
import { ADA, launchSignedIn } from './support/app';
import { refusal, server } from './support/server';

const story = (arrival, headline, industry = 'energy') => ({
  id: `story-${arrival}`,
  kind: 'news',
  arrival,
  headline,
  summary: '',
  url: 'https://news.example/story',
  imageUrl: null,
  source: { id: 'wire', name: 'Harbour Wire' },
  alsoInCount: 0,
  isSample: false,
  saved: false,
  industries: [industry],
  regions: ['europe'],
  topics: [],
  publishedAt: new Date().toISOString(),
});

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const announce = (event) => act(async () => server.sockets[0].receive({ event }));

function serveFeed(stories) {
  const fitting = ({ industry, since = 0 }) =>
    stories.filter((item) => item.arrival > since && (!industry || item.industries.includes(industry)));
  Object.assign(server.routes, {
    'GET /feed': ({ params }) => ({ items: fitting(params), nextCursor: null, marker: stories.length }),
    'GET /feed/new': ({ params }) => ({ count: fitting(params).length, marker: stories.length }),
    'GET /feed/views': () => ({ items: [] }),
    'GET /feed/counts': () => ({ total: 2, industries: { energy: 1 }, regions: {}, topics: {} }),
  });
}

test('the feed filters, holds new items behind the pill, refreshes on a pull and undoes a refused save', async () => {
  const stories = [story(2, 'Wind farm opens'), story(1, 'Chip plant opens', 'technology')];
  serveFeed(stories);
  await launchSignedIn('/feed');
  await screen.findByText('Chip plant opens');

  await press('Industry');
  await press(/Energy/, 'checkbox');
  await press('Show results');
  await screen.findByText('Wind farm opens');
  expect(screen.queryByText('Chip plant opens')).toBeNull();

  stories.unshift(story(3, 'Dam opens'));
  await announce('feed.arrived');
  await screen.findByText('1 new');
  expect(screen.queryByText('Dam opens')).toBeNull();
  await act(async () => screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1).props.onRefresh());
  await screen.findByText('Dam opens');
  expect(screen.getByText('You left off here')).toBeOnTheScreen();

  let refuse;
  server.routes['PUT /feed/saves/story-3'] = () => new Promise((_, reject) => (refuse = reject));
  const buttons = screen.getAllByRole('button', { name: 'More options' });
  fireEvent.press(buttons[screen.getAllByText(/opens$/).indexOf(screen.getByText('Dam opens'))]);
  await press('Save');
  await screen.findByRole('button', { name: 'Remove from saved' });
  await act(async () => refuse(refusal(404, 'This item is gone')));
  await screen.findByText('This item is gone');
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.queryByRole('button', { name: 'Remove from saved' })).toBeNull();
});

test('ads come back when premium runs out while the app is open', async () => {
  const until = Date.now() + 30_000;
  const premiumUntil = new Date(until).toISOString();
  server.routes['GET /me'] = () => ({ ...ADA, premiumUntil, isPremium: Date.now() < until });
  serveFeed([7, 6, 5, 4, 3, 2, 1].map((arrival) => story(arrival, `Story ${arrival}`)));
  await launchSignedIn('/feed');
  await screen.findByText('Story 1');
  expect(screen.queryByText('Ad')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(await screen.findByText('Ad')).toBeOnTheScreen();
});
