import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ADA, launch, launchSignedIn } from './support/app';
import { refusal, server } from './support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const POST = {
  id: 'post-1',
  author: ADA,
  images: [],
  industries: ['energy'],
  regions: [],
  topics: [],
  publishedAt: ADA.createdAt,
  commentCount: 0,
  likeCount: 0,
};

test('a formatted draft outlasts a restart, and an edit after a lost answer needs a second press', async () => {
  const body = 'Cheap **debt**';
  Object.assign(server.routes, {
    'POST /posts/suggestions': () => ({ industry: 'energy', region: null, topic: null }),
    'POST /posts': () => {
      const refused = refusal(409, 'An earlier version was already posted');
      if (server.requestsTo('POST /posts').length === 1)
        throw { ...refused, data: { ...refused.data, code: 'already_sent' } };
      return { ...POST, body };
    },
    'GET /posts/post-1': () => ({ ...POST, body }),
    'GET /posts/post-1/comments': () => ({ items: [], nextCursor: null }),
  });
  await launchSignedIn('/posts/new');
  const editor = await screen.findByLabelText('Your post');
  fireEvent.changeText(editor, 'Cheap debt');
  fireEvent(editor, 'selectionChange', { nativeEvent: { selection: { start: 6, end: 10 } } });
  await press('Bold');

  await act(async () => screen.unmount());
  await launch('/posts/new');
  await screen.findByDisplayValue(body);
  await screen.findByRole('button', { name: 'Industry: Energy' });
  await press('Post');
  await screen.findByText('An earlier version was already posted');
  await press('Post');
  await waitFor(() => expect(screen.getByText('No comments yet')).toBeOnTheScreen());
  const [first, second] = server.requestsTo('POST /posts').map((request) => request.body);
  expect(second).toMatchObject({ body, industry: 'energy', federate: false });
  expect(second.clientId).not.toBe(first.clientId);
});
