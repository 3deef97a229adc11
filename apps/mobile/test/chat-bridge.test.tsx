import { act, render, screen } from '@testing-library/react-native';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';
import { createBridge, PAGE_LOADED, PAGE_RECEIVER } from '@investor-network/chat-engine/bridge';
import { refusal } from '@investor-network/chat-engine/errors';
import { MeContext } from '@/context/me';
import '@/i18n';
import { ChatEngineHost } from '@/services/chat/ChatEngineHost';
import { eraseMember } from '@/services/chat/erase';
import { findErasingRisk } from '@/services/chat/erasing-risk';
import { recoverKeys } from '@/services/chat/keys';
import { sendText } from '@/services/chat/messages';
import { chatSession, engineStatus } from '@/services/chat/state';
import { queryClient } from '@/services/query-client';
import { signedInMemberId } from '@/services/session';
import { holdSocketOpen } from '@/services/socket';
import { server } from './support/server';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    constructor(uri) {
      this.text = async () => `the text of ${uri}`;
    }
  },
}));

/** What runs inside the web view. */
const mockWindow = { run: (_script) => {} };
jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  return {
    WebView: class extends Component {
      injectJavaScript = (script) => mockWindow.run(script);
      render = () => createElement('WebView', this.props);
    },
  };
});

const webView = () => screen.queryByTestId('chat-engine', { includeHiddenElements: true });
const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

const host = (memberId) => (
  <QueryClientProvider client={queryClient}>
    <MeContext value={{ id: memberId }}>
      <ChatEngineHost key={memberId} />
    </MeContext>
  </QueryClientProvider>
);

/** Stands in for the page: the real bridge, in front of commands that only record. */
async function loadPage() {
  const commands = Object.fromEntries(
    ['start', 'connected', 'sync', 'sendText', 'recover', 'countUnsent'].map((name) => [
      name,
      jest.fn(async () => {}),
    ]),
  );
  const { onMessage } = webView().props;
  const post = (data) => onMessage({ nativeEvent: { data } });
  const bridge = createBridge(commands, post);
  mockWindow.run = (script) => new Function(PAGE_RECEIVER, script)(bridge.receive);
  post(PAGE_LOADED);
  await wait();
  return { ...commands, call: bridge.call };
}

async function startAs(memberId) {
  render(host(memberId));
  await wait(2000);
  await wait();
  return loadPage();
}

beforeEach(() => {
  jest.useFakeTimers();
  server.reset({});
  signedInMemberId.set('ada');
});
afterEach(() => jest.useRealTimers());

test('the page loads late, under its fixed origin, and may go nowhere else', async () => {
  render(host('ada'));
  await wait(500);
  expect(webView()).toBeNull();
  await wait(2000);
  await wait();
  const { source, onShouldStartLoadWithRequest: mayLoad } = webView().props;
  expect(source).toEqual({ html: 'the text of file:///engine.html', baseUrl: 'https://localhost/' });
  expect(mayLoad({ url: 'https://localhost/' })).toBe(true);
  expect(mayLoad({ url: 'https://elsewhere.example/' })).toBe(false);
});

test('a command starts the engine, its text stays text, and a refusal is worded', async () => {
  render(host('ada'));
  const text = `"); throw 1; // \\ \u2028 </script> \${x} 💶`;
  let sent;
  await act(async () => void (sent = sendText('!room', text)));
  await wait();
  const page = await loadPage();
  await sent;
  expect(page.sendText).toHaveBeenCalledWith('!room', text);

  page.recover.mockRejectedValue(refusal('wrong-passphrase'));
  await expect(recoverKeys('a guess')).rejects.toMatchObject({
    code: 'wrong-passphrase',
    message: 'That is not your recovery passphrase.',
  });
});

test('the engine speaks through the app’s socket, and hears of reconnections and news', async () => {
  const page = await startAs('ada');
  await expect(page.call('request', 'chat.attach', {})).rejects.toMatchObject({ status: 0 });

  const release = holdSocketOpen();
  const [wire] = server.sockets;
  await act(async () => wire.accept());
  expect(page.connected).toHaveBeenCalledTimes(1);
  const answer = page.call('request', 'chat.attach', { name: 'Phone' });
  const { id, ...frame } = wire.sent.at(-1);
  expect(frame).toEqual({ event: 'chat.attach', data: { name: 'Phone' } });
  wire.receive({ event: 'reply', id, data: { deviceId: 'ABC' } });
  expect(await answer).toEqual({ deviceId: 'ABC' });

  wire.receive({ event: 'message', data: { roomId: '!room' } });
  expect(page.sync).toHaveBeenCalledTimes(1);
  release();
});

test('each account keeps its own store key in the keychain, and sees nothing of the last one', async () => {
  const optionsOf = (page) => page.start.mock.calls[0][0];
  const ada = await startAs('ada');
  expect(atob(optionsOf(ada).storeKey)).toHaveLength(32);
  expect(await SecureStore.getItemAsync('chat-store.ada')).toBe(optionsOf(ada).storeKey);
  await ada.call('update', { type: 'session', session: { keys: 'ready' } });
  expect(chatSession.get().keys).toBe('ready');

  screen.unmount();
  expect(chatSession.get().keys).toBe('unknown');
  const bo = await startAs('bo');
  expect(optionsOf(bo).account).not.toBe(optionsOf(ada).account);
  expect(optionsOf(bo).storeKey).not.toBe(optionsOf(ada).storeKey);

  screen.unmount();
  expect(optionsOf(await startAs('ada'))).toEqual(optionsOf(ada));
});

test.each([
  [null, { keys: 'ready' }],
  [null, { keys: 'needs-passphrase', rooms: [] }],
  [null, { keys: 'needs-recovery', isOffline: true }],
  ['no-passphrase', { keys: 'needs-passphrase', unsent: 1 }],
  ['unsent', { keys: 'ready', unsent: 1 }],
  ['unchecked', { keys: 'ready', isOffline: true }],
])(
  'the risk of erasing is %s with %j',
  async (risk, { keys, rooms = [{ roomId: '!room' }], unsent = 0, isOffline }) => {
    const page = await startAs('ada');
    await page.call('update', { type: 'session', session: { keys } });
    await page.call('update', { type: 'rooms', changed: rooms, removed: [] });
    page.countUnsent.mockResolvedValue(unsent);
    if (isOffline) page.sync.mockRejectedValue({ status: 0 });
    expect(await findErasingRisk('ada')).toBe(risk);
  },
);

test('erasing destroys the store key at once, and the next engine deletes the store, once', async () => {
  await startAs('ada');
  screen.unmount();
  await eraseMember('ada');
  expect(await SecureStore.getItemAsync('chat-store.ada')).toBeNull();
  for (const erasedAccounts of [['ada'], []]) {
    expect((await startAs('bo')).start).toHaveBeenCalledWith(expect.objectContaining({ erasedAccounts }));
    screen.unmount();
  }
});

test('a command that waits through a sign-out fails, and never runs as the next member', async () => {
  render(host('ada'));
  let outcome;
  await act(async () => void (outcome = sendText('!room', 'From Ada').catch((error) => error)));
  screen.unmount();
  const bo = await startAs('bo');
  expect(await outcome).toBeInstanceOf(Error);
  expect(bo.sendText).not.toHaveBeenCalled();
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a new web view takes over',
  async (event) => {
    const first = await startAs('ada');
    first.sendText.mockReturnValue(new Promise(() => {}));
    const outcome = sendText('!room', 'Cut off').catch((error) => error);
    await wait();
    await act(async () => webView().props[event]());
    await wait();
    expect(await outcome).toBeInstanceOf(Error);
    expect(engineStatus.get()).toBe('starting');

    expect((await loadPage()).start).toHaveBeenCalledTimes(1);
    expect(engineStatus.get()).toBe('running');
  },
);

test('when the system closes IndexedDB, a new page takes over', async () => {
  const first = await startAs('ada');
  await act(async () => void first.call('update', { type: 'storage-closed' }));
  expect(engineStatus.get()).toBe('starting');
  await wait();
  const second = await loadPage();
  await sendText('!room', 'After');
  expect([first, second].map(({ sendText }) => sendText.mock.calls.length)).toEqual([0, 1]);
});

test('a page that falls silent is replaced, but not while the app is in the background', async () => {
  const first = await startAs('ada');
  first.sendText.mockReturnValue(new Promise(() => {}));
  const onFailure = jest.fn();
  sendText('!room', 'Hello').catch(onFailure);
  await act(async () => focusManager.setFocused(false));
  await wait(600_000);
  expect(onFailure).not.toHaveBeenCalled();

  await act(async () => focusManager.setFocused(true));
  await wait(60_000);
  await wait();
  expect(onFailure).toHaveBeenCalled();
  await loadPage();
  expect(engineStatus.get()).toBe('running');
});

test('a page that never answers ends as failed', async () => {
  render(host('ada'));
  await wait(2000);
  await wait(100_000);
  await wait(100_000);
  await expect(sendText('!room', 'Hello')).rejects.toThrow(
    'Encryption could not start on this device. Try again.',
  );
});
