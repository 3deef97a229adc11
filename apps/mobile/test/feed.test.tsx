import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { API_URL } from '@/constants/server';
import { readAgain } from '@/screens/feed/pages';
import { dropRow } from '@/services/cached-rows';
import { draftsOf } from '@/services/drafts';
import { signIn } from '@/services/session';
import { ADA, launch, launchSignedIn, TOKENS } from './support/app';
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
  sectors: [],
  countries: [],
  companies: [],
  event: null,
  publishedAt: new Date().toISOString(),
});

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

/** Answers the app's request to watch its list, and gives a function that pushes a new count. */
async function acceptWatch() {
  const [wire] = server.sockets;
  await act(async () => wire.accept());
  const { id, data } = wire.sent.findLast(({ event }) => event === 'feed.watch');
  const [[name, query]] = Object.entries(data.lists);
  const counts = (count) => ({ lists: { [name]: count }, views: {} });
  await act(async () => wire.receive({ event: 'reply', id, data: counts(0) }));
  return {
    query,
    push: (count) => act(async () => wire.receive({ event: 'feed.counts', data: counts(count) })),
  };
}

function serveFeed(stories) {
  const fitting = ({ industry, since = 0 }) =>
    stories.filter((item) => item.arrival > since && (!industry || item.industries.includes(industry)));
  Object.assign(server.routes, {
    'GET /feed': ({ params }) => ({ items: fitting(params), nextCursor: null, marker: stories.length }),
    'GET /feed/new': ({ params }) => ({ count: fitting(params).length, marker: stories.length }),
    'GET /feed/views': () => ({ items: [] }),
    'GET /feed/counts': () => ({ total: 2, industries: { energy: 1 }, regions: {}, topics: {}, rounds: {} }),
  });
}

test('the feed filters, holds new items behind the pill, refreshes on a pull and undoes a refused save', async () => {
  const stories = [story(2, 'Wind farm opens'), story(1, 'Chip plant opens', 'technology')];
  serveFeed(stories);
  await launchSignedIn('/feed?page=all');
  await screen.findByText('Chip plant opens');

  await press('Industry');
  await press(/Energy/, 'checkbox');
  await press('Show 2 from this week');
  await screen.findByText('Wind farm opens');
  expect(screen.queryByText('Chip plant opens')).toBeNull();

  const watch = await acceptWatch();
  expect(watch.query).toEqual({ industry: 'energy', since: 2 });
  stories.unshift(story(3, 'Dam opens'));
  await watch.push(1);
  await screen.findByText('1 new');
  expect(screen.queryByText('Dam opens')).toBeNull();
  await act(async () => screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1).props.onRefresh());
  await screen.findByText('Dam opens');
  expect(screen.getByText('You left off here')).toBeOnTheScreen();

  let refuse;
  server.routes['PUT /feed/saves/story-3'] = () => new Promise((_, reject) => (refuse = reject));
  const buttons = screen.getAllByRole('button', { name: 'Save' });
  fireEvent.press(buttons[screen.getAllByText(/opens$/).indexOf(screen.getByText('Dam opens'))]);
  await screen.findByRole('button', { name: 'Remove from saved' });
  await act(async () => refuse(refusal(429, 'Too many saves')));
  await screen.findByText('Too many saves');
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.queryByRole('button', { name: 'Remove from saved' })).toBeNull();
});

test('ads come back when premium runs out while the app is open', async () => {
  const until = Date.now() + 30_000;
  const premiumUntil = new Date(until).toISOString();
  server.routes['GET /me'] = () => ({ ...ADA, premiumUntil, isPremium: Date.now() < until });
  serveFeed([7, 6, 5, 4, 3, 2, 1].map((arrival) => story(arrival, `Story ${arrival}`)));
  await launchSignedIn('/feed?page=all');
  await screen.findByText('Story 1');
  expect(screen.queryByText('Ad')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(await screen.findByText('Ad')).toBeOnTheScreen();
});

test('a row that is gone no longer counts as new', async () => {
  serveFeed([story(2, 'Dam opens'), story(1, 'Mill opens')]);
  await draftsOf(ADA.id).write('feed-last-visit', 1);
  await launchSignedIn('/feed?page=all');
  await screen.findByText('You left off here');
  act(() => dropRow('story-2'));
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(screen.getByText('Mill opens')).toBeOnTheScreen();
  expect(screen.queryByText(/Dam opens|You left off here|new item/)).toBeNull();
});

test('reading a list again gives up on an endless run of new items', async () => {
  await signIn(TOKENS);
  server.routes['GET /feed'] = () => ({ items: [story(9, 'New')], nextCursor: 'more', marker: 9 });
  const shown = { items: [story(1, 'Old')], nextCursor: null, marker: 1 };
  expect(await readAgain({}, shown, ADA.id, new AbortController().signal)).toBeUndefined();
  expect(server.requestsTo('GET /feed')).toHaveLength(6);
});

test('rows and views saved before sectors and events open offline', async () => {
  const { sectors, countries, companies, event, ...row } = story(1, 'Wind farm opens');
  const filter = { industries: ['energy'], regions: [], topics: [], kinds: [], search: '' };
  const saved = (queryKey, data) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, dataUpdatedAt: Date.now() - 1000, status: 'success', fetchStatus: 'idle' },
  });
  const queries = [
    saved(['feed', 'list', {}], {
      pages: [{ items: [row], nextCursor: null, marker: 1 }],
      pageParams: [null],
    }),
    saved(
      ['feed', 'views'],
      [{ id: 'power', name: 'Power', filter, alert: true, seenMarker: 1, newCount: 0 }],
    ),
  ];
  await AsyncStorage.setItem(
    'saved-copy',
    JSON.stringify({
      buster: `${API_URL} ${ADA.id}`,
      timestamp: Date.now(),
      clientState: { mutations: [], queries },
    }),
  );
  await signIn(TOKENS);
  server.isDown = true;
  await launch('/feed?page=power');
  await screen.findByRole('button', { name: 'Views: Power' });
  await press(/Wind farm opens/, 'link');
  expect(await screen.findByRole('button', { name: 'Read article' })).toBeOnTheScreen();
});

test('Saved keeps an ended project, and has a later save offline', async () => {
  const ended = {
    ...story(1, ''),
    id: 'kiln',
    kind: 'project',
    title: 'Sand kilns',
    ended: true,
    saved: true,
  };
  server.routes['GET /feed'] = ({ params }) => ({
    items: params.scope === 'saved' ? [ended] : [story(2, 'Dam opens')],
    nextCursor: null,
    marker: 2,
  });
  server.routes['GET /feed/new'] = () => ({ count: 0, marker: 2 });
  server.routes['PUT /feed/saves/story-2'] = () => void (server.isDown = true);
  await launchSignedIn('/feed?page=saved');
  await screen.findByText('Project · ended');
  await press('All', 'tab');
  await press('Save');
  await act(() => jest.advanceTimersByTimeAsync(10));
  await press('Saved', 'tab');
  await screen.findByText('Sand kilns');
  expect(screen.getByText('Dam opens')).toBeOnTheScreen();
});
