import { act, fireEvent, screen } from '@testing-library/react-native';
import { ADA, launch, launchSignedIn } from './support/app';
import { refusal, server } from './support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const message = (role, content) => ({ id: role, role, content, sources: [], createdAt: ADA.createdAt });

test('an unanswered prompt outlasts a restart, and is sent again as the same request', async () => {
  const quota = { limit: 20, remaining: 20, resetsAt: '2026-03-02T00:00:00.000Z' };
  const thread = { id: 'one', title: 'Energy', job: 'research', updatedAt: ADA.createdAt, project: null };
  const [prompt, answer] = [message('user', 'Energy?'), message('assistant', 'Grids are the limit.')];
  Object.assign(server.routes, {
    'GET /assistant': () => ({ ...quota, isAvailable: true }),
    'GET /assistant/threads/one': () => thread,
    'GET /assistant/threads/one/messages': () => ({ items: [answer, prompt], nextCursor: null }),
    'POST /assistant/messages': () => {
      if (server.requestsTo('POST /assistant/messages').length === 1)
        throw refusal(503, 'Assistant unavailable, try again');
      return { ...quota, thread, prompt, answer };
    },
  });
  await launchSignedIn('/assistant/new');
  await press(/^Research an industry/);
  await press('Send');
  await screen.findByText('Assistant unavailable, try again');

  await act(async () => screen.unmount());
  await launch('/assistant/new');
  await screen.findByDisplayValue(/^Research the energy industry/);
  await press('Send');
  await screen.findByText('Grids are the limit.');
  const [first, second] = server.requestsTo('POST /assistant/messages').map(({ body }) => body);
  expect(first).toMatchObject({ job: 'research', clientId: expect.any(String) });
  expect(second).toEqual(first);
});
