import { SLOWLY } from './chat';
import { expect } from './index';

// A machine that runs the tests may have no network but loopback.
const FAKE_MEDIA = ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'];

/** For `test.use`. */
export const withFakeMedia = {
  permissions: ['microphone', 'camera'],
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, args: [...launchOptions.args, ...FAKE_MEDIA] }),
    { scope: 'worker' },
  ],
};

export const control = (page, name) => page.getByRole('switch', { name });
export const tile = (page, name) => page.getByRole('group', { name });
export const ringOf = (page) => page.getByRole('dialog', { name: /^Incoming/ });
export const heading = (page, name) => page.getByRole('heading', { name });

export const keepConnections = (page) =>
  page.addInitScript(() => {
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.connections.push(this);
      }
    };
  });

/** How many of the page's connections are receiving this kind of media, by `getStats`. Silence does not count. */
const receiving = (page, kind) =>
  page.evaluate(async (kind) => {
    const open = window.connections.filter(({ connectionState }) => connectionState === 'connected');
    const reports = await Promise.all(open.map((connection) => connection.getStats()));
    return reports
      .flatMap((report) => [...report.values()])
      .filter((stats) => stats.type === 'inbound-rtp' && stats.kind === kind)
      .filter((stats) => stats.packetsReceived > 0 && (stats.totalAudioEnergy ?? stats.framesDecoded) > 0)
      .length;
  }, kind);

export const expectMedia = (page, kind, count, patience = SLOWLY) =>
  expect.poll(() => receiving(page, kind), patience).toBe(count);
