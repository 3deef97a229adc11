import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';
import { ADA, launch, launchSignedIn, TOKENS } from './support/app';
import { refusal, server } from './support/server';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a link opened before signing in opens afterwards, and the tokens go to the secure store', async () => {
  server.routes['GET /blocks'] = () => ({ items: [], nextCursor: null });
  server.routes['POST /auth/login'] = ({ body }) => {
    if (body.password !== 'right password') throw refusal(401, 'Wrong email or password');
    return TOKENS;
  };
  await launch('/settings/blocked');
  await press('Sign in');
  await type('Email', ' Ada@Example.com ');
  await type('Password', 'wrong');
  await press('Sign in');
  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();

  await type('Password', 'right password');
  await press('Sign in');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(server.requestsTo('POST /auth/login')[1].body.email).toBe('ada@example.com');
  expect(JSON.parse(await getItemAsync('sign-in'))).toMatchObject(TOKENS);
});

test('signing out goes through a sheet, and works offline', async () => {
  await launchSignedIn('/settings');
  server.isDown = true;
  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(await getItemAsync('sign-in')).toBeNull();
});

test('a large photo is shrunk to a JPEG on the phone before it is uploaded', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg', width: 1200, height: 1600 }));
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///big.heic', mimeType: 'image/heic', width: 3000, height: 4000 }],
  });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  server.routes['POST /uploads'] = () => ({ id: 'upload-1', url: '/uploads/upload-1' });
  server.routes['PATCH /me'] = () => ({ ...ADA, avatarUrl: '/uploads/upload-1' });

  await launchSignedIn('/settings/profile');
  await press('Add photo');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  await press('Save');
  await screen.findByText('Profile saved');
  expect(server.requestsTo('PATCH /me')[0].body).toEqual({ avatarId: 'upload-1' });
});

test("a profile is shared through the system's sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.routes[`GET /members/${ADA.id}`] = () => ADA;
  await launchSignedIn(`/members/${ADA.id}`);
  await press('More options');
  await press('Share');
  await waitFor(() => expect(JSON.stringify(share.mock.calls)).toContain(`/app/members/${ADA.id}`));
});

test('pulling a list refreshes it, and a failed pull keeps its rows', async () => {
  let items = [{ ...ADA, id: 'bo', displayName: 'Bo' }];
  server.routes['GET /blocks'] = () => ({ items, nextCursor: null });
  const pull = () =>
    act(async () => screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1).props.onRefresh());
  await launchSignedIn('/settings/blocked');
  await screen.findByText('Bo');

  items = [{ ...ADA, id: 'cy', displayName: 'Cy' }];
  await pull();
  await screen.findByText('Cy');

  server.isDown = true;
  await pull();
  expect(await screen.findByText(/You are offline. Showing what was saved/)).toBeOnTheScreen();
  expect(screen.getByText('Cy')).toBeOnTheScreen();
});

test('a banner leads to confirming the address, and goes once it is confirmed', async () => {
  let needsEmailConfirmation = true;
  server.routes['GET /me'] = () => ({ ...ADA, needsEmailConfirmation });
  server.routes['POST /auth/confirmation'] = () => {};
  server.routes['POST /auth/confirmation/redeem'] = () => void (needsEmailConfirmation = false);
  await launchSignedIn('/settings');
  await press('Confirm');
  await press('Send again');
  await screen.findByText(/Sent again/);
  await type('Code', '123 456');
  await press('Confirm');

  await screen.findByText('Your email address is confirmed');
  await waitFor(() => expect(screen.queryByText(/Confirm your email/)).toBeNull());
  expect(server.requestsTo('POST /auth/confirmation/redeem')).toMatchObject([
    { token: TOKENS.accessToken, body: { email: ADA.email, code: '123456' } },
  ]);
});

test('a double tap in onboarding answers one step, however fast the server is', async () => {
  let me = { ...ADA, role: null, industries: [], regions: [], isOnboarded: false };
  server.routes['GET /me'] = () => me;
  server.routes['PATCH /me'] = ({ body }) => (me = { ...me, ...body });
  await launchSignedIn('/');
  await press('Founder', 'radio');
  await press('Continue');
  await act(() => jest.advanceTimersByTimeAsync(250));
  expect(me.role).toBe('founder');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText('What brings you here?')).toBeOnTheScreen();
  expect(server.requestsTo('PATCH /me')).toHaveLength(1);
});
