import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readStoreSettings } from '../../src/billing/stores/store-settings';
import { Settings } from '../../src/common/settings';
import { makeRoot } from './support/certificates';

const read = (environment) => readStoreSettings(new Settings(environment));
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE = {
  APPLE_BUNDLE_ID: 'test.investor.network',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  APPLE_ROOT_CERTIFICATES: makeRoot().certificate.toString(),
};
const GOOGLE = {
  GOOGLE_PLAY_PACKAGE: 'test.investor.network',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@accounts.test',
};

describe('the stores’ settings', () => {
  it('turn on only the stores that are set, and take a key on one line', () => {
    const { apple, google } = read(APPLE);
    expect(apple.privateKey.equals(privateKey)).toBe(true);
    expect(google).toBeNull();
  });

  it.each([
    [{ ...APPLE, APPLE_KEY_ID: '' }, 'APPLE_KEY_ID is needed'],
    [{ ...APPLE, APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY must be an EC private key in PEM'],
    [
      { ...APPLE, APPLE_ROOT_CERTIFICATES: 'root.cer' },
      'APPLE_ROOT_CERTIFICATES must be one or more certificates',
    ],
    [{ ...APPLE, APPLE_API_URL: 'http://store.example' }, 'APPLE_API_URL must be https'],
    [{ ...GOOGLE, GOOGLE_PLAY_PRIVATE_KEY: APPLE.APPLE_PRIVATE_KEY }, 'must be an RSA private key'],
  ])('stop the start and name what is wrong (%#)', (environment, message) => {
    expect(() => read(environment)).toThrow(message);
  });
});
