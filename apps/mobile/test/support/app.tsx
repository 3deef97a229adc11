import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { forgetSignIn, signIn } from '@/services/session';
import { server } from './server';

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export const ADA = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'ada@example.com',
  displayName: 'Ada Lindqvist',
  role: 'investor',
  industries: ['energy'],
  regions: ['europe'],
  goals: [],
  sectors: [],
  countries: [],
  firm: null,
  about: null,
  links: [],
  timeZone: 'UTC',
  avatarUrl: null,
  createdAt: '2026-03-01T09:00:00.000Z',
  isSample: false,
  isOnboarded: true,
  needsEmailConfirmation: false,
  hasPassword: true,
  matrixUserId: null,
  isModerator: false,
  isPremium: false,
  premiumUntil: null,
  freeSlotUsed: false,
  deletionRequestedAt: null,
};

beforeEach(() => {
  jest.useFakeTimers();
  server.reset({ 'GET /me': () => ADA, 'GET /notices/unread': () => ({ unread: 0 }) });
});

afterEach(async () => {
  cleanup();
  await forgetSignIn();
  await AsyncStorage.clear();
  // Lets the saved copy's throttled write finish.
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
});

/** Starts the whole app, as a link such as `/settings` would. */
export async function launch(path = '/') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`investornetwork:/${path}`);
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(10));
}

export async function launchSignedIn(path) {
  await signIn(TOKENS);
  await launch(path);
}
