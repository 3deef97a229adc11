import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ADA, launchSignedIn } from './support/app';
import { server } from './support/server';

// Features of its own, so that this tests the shell whatever tabs the product has.
jest.mock('@/navigation/features', () => {
  const { TabHeader } = require('@/components/Header');
  const { PagedList } = require('@/components/PagedList');
  const { Screen } = require('@/components/Screen');
  const { Text } = require('@/components/Text');
  const { usePagedRoute } = require('@/hooks/use-paged-query');

  function ListTab({ route: { name } }) {
    const list = usePagedRoute({ method: 'GET', path: `/${name}` }, { queryKey: [name] });
    return (
      <Screen header={<TabHeader title={name} />}>
        <PagedList list={list} empty={<Text>{name} is empty</Text>} />
      </Screen>
    );
  }
  const tab = (label, order, more) => ({
    component: ListTab,
    path: label,
    label,
    icon: 'article',
    order,
    ...more,
  });
  const sample = {
    tabs: {
      Queue: tab('queue', 3, { isShownTo: (me) => me.isModerator }),
      Inbox: tab('inbox', 2, { useBadge: () => 4 }),
      Home: tab('home', 1),
    },
    compose: [{ label: 'Password', hint: 'Change it', icon: 'edit', path: '/settings/password' }],
  };
  return {
    FEATURES: [require('@/screens/auth/feature').auth, require('@/screens/account/feature').account, sample],
  };
});

beforeEach(() => {
  for (const name of ['Home', 'Inbox'])
    server.routes[`GET /${name}`] = () => ({ items: [], nextCursor: null });
});

const tabNames = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

test('tabs follow their order and badges, and one appears when the member becomes a moderator', async () => {
  await launchSignedIn('/');
  await screen.findByText('Home is empty');
  expect(tabNames()).toEqual(['home', 'inbox, 4 new']);

  act(() => server.sockets[0].accept());
  server.routes['GET /me'] = () => ({ ...ADA, isModerator: true });
  act(() => server.sockets[0].receive({ event: 'me.changed' }));
  await waitFor(() => expect(tabNames()).toEqual(['home', 'inbox, 4 new', 'queue']));
});

test('only pressing the current tab refreshes it', async () => {
  await launchSignedIn('/inbox');
  await screen.findByText('Inbox is empty');
  fireEvent.press(screen.getByRole('tab', { name: 'home' }));
  await screen.findByText('Home is empty');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: /inbox/ })));
  expect(server.requestsTo('GET /Inbox')).toHaveLength(1);
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: /inbox/ })));
  expect(server.requestsTo('GET /Inbox')).toHaveLength(2);
});

test('the disc opens what a feature offers, and the bell tells of notices', async () => {
  server.routes['GET /notices/unread'] = () => ({ unread: 1 });
  await launchSignedIn('/');
  await screen.findByRole('button', { name: 'Notices, 1 unread' });
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  fireEvent.press(await screen.findByText('Change it'));
  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});
