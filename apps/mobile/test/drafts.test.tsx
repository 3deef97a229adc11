import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { navigationRef, openPath } from '@/navigation/open';
import { draftsOf } from '@/services/drafts';
import { mergeFields } from '@/services/merge-fields';
import { ADA, launchSignedIn } from './support/app';
import { refusal, server } from './support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const mockPictures = new Set(['mill-picture', 'dairy-picture']);
jest.mock('@/services/kept-images', () => ({
  keptImageKeys: async () => [...mockPictures],
  dropImage: async (key) => mockPictures.delete(key),
}));

const POST = { id: 'post-1', author: ADA, images: [], industries: [], regions: [], topics: [] };
const storedBodies = async () => {
  const drafts = draftsOf(ADA.id);
  const names = (await drafts.names()).filter((name) => name.startsWith('post new'));
  return Promise.all(names.map(async (name) => (await drafts.read(name)).body));
};

describe('a post that is still being sent when another is started', () => {
  let answer;
  beforeEach(async () => {
    server.routes['POST /posts/suggestions'] = () => ({ industry: 'energy', region: null, topic: null });
    server.routes['POST /posts'] = () => new Promise((resolve, reject) => (answer = { resolve, reject }));
    await launchSignedIn('/posts/new');
    fireEvent.changeText(await screen.findByLabelText('Your post'), 'The first thought');
    await screen.findByRole('button', { name: 'Industry: Energy' });
    fireEvent.press(screen.getByRole('button', { name: 'Post' }));
    await waitFor(() => expect(server.requestsTo('POST /posts')).toHaveLength(1));
    await act(async () => navigationRef.goBack());
    await act(async () => openPath('/posts/new'));
    const second = await screen.findByLabelText('Your post');
    expect(second.props.value).toBe('');
    fireEvent.changeText(second, 'The second thought');
  });

  test('clears only its own draft', async () => {
    await act(async () => answer.resolve(POST));
    await waitFor(async () => expect(await storedBodies()).toEqual(['The second thought']));
    expect(screen.getByDisplayValue('The second thought')).toBeOnTheScreen();
  });

  test('is kept beside the new draft when it fails', async () => {
    await act(async () => answer.reject(refusal(500, 'Down')));
    await screen.findByText('What you wrote was not sent. It is kept as a draft.');
    expect((await storedBodies()).sort()).toEqual(['The first thought', 'The second thought']);
  });
});

test('removing all of a member’s drafts and their pictures leaves another member’s', async () => {
  await draftsOf('one').write('chat room', 'Hello');
  await draftsOf('one').write('deal', { title: 'A mill', images: [{ key: 'mill-picture' }] });
  await draftsOf('two').write('deal', { title: 'A dairy', images: [{ key: 'dairy-picture' }] });
  expect((await draftsOf('one').names()).sort()).toEqual(['chat room', 'deal']);
  const slowSave = draftsOf('one');
  await draftsOf('one').removeAll();
  await slowSave.write('deal', { title: 'A windmill' });
  expect(await draftsOf('one').names()).toEqual([]);
  expect(await draftsOf('two').names()).toEqual(['deal']);
  expect([...mockPictures]).toEqual(['dairy-picture']);
});

test('a merge keeps every change, and asks only about a field that both changed differently', () => {
  const value = fc.constantFrom('a', 'b', 'c', null, ['a', 'b'], ['b', 'a']);
  const fields = fc.record({ title: value, summary: value, links: value }, { noNullPrototype: true });
  fc.assert(
    fc.property(fields, fields, fields, (base, ours, theirs) => {
      const result = mergeFields(base, ours, theirs);
      for (const name of Object.keys(base)) {
        const [was, here, there] = [base, ours, theirs].map((version) => JSON.stringify(version[name]));
        expect(JSON.stringify(result.merged[name])).toBe(here === was ? there : here);
        expect(result.conflicts.includes(name)).toBe(new Set([was, here, there]).size === 3);
      }
      expect(mergeFields(result.base, result.merged, theirs)).toEqual(result);
    }),
    { seed: 12 },
  );
});
