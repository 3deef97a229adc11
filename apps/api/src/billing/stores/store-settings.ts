import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { addressSetting, listSetting, type Settings } from '../../common/settings';

const needed = z.string('is needed for this store');

/** PEM text. Line breaks may be written `\n`, as they are in Google's key file. */
function pemSetting<Value>(expected: string, parse: (pem: string) => Value | undefined) {
  return needed.transform((text, context) => {
    try {
      const value = parse(text.replaceAll('\\n', '\n'));
      if (value) return value;
    } catch {
      // Reported below, in words that an operator can act on.
    }
    context.addIssue(`must be ${expected} in PEM`);
    return z.NEVER;
  });
}

const keySetting = (type: 'ec' | 'rsa') =>
  pemSetting(`an ${type.toUpperCase()} private key`, (pem) => {
    const key = createPrivateKey(pem);
    return key.asymmetricKeyType === type ? key : undefined;
  });

const certificatesSetting = pemSetting('one or more certificates', (pem) =>
  pem.match(/-----BEGIN[^]+?END CERTIFICATE-----/g)?.map((one) => new X509Certificate(one)),
);

const hostSetting = (usual: string) =>
  addressSetting.regex(/^(https:|http:\/\/127\.0\.0\.1(:\d+)?(\/|$))/, 'must be https').default(usual);

const appleSettings = z
  .object({
    APPLE_BUNDLE_ID: needed,
    APPLE_ISSUER_ID: needed,
    APPLE_KEY_ID: needed,
    APPLE_PRIVATE_KEY: keySetting('ec'),
    APPLE_ROOT_CERTIFICATES: certificatesSetting,
    APPLE_API_URL: hostSetting('https://api.storekit.apple.com'),
    APPLE_SANDBOX_API_URL: hostSetting('https://api.storekit-sandbox.apple.com'),
  })
  .transform((given) => ({
    bundleId: given.APPLE_BUNDLE_ID,
    issuerId: given.APPLE_ISSUER_ID,
    keyId: given.APPLE_KEY_ID,
    privateKey: given.APPLE_PRIVATE_KEY,
    roots: given.APPLE_ROOT_CERTIFICATES,
    urls: { Production: given.APPLE_API_URL, Sandbox: given.APPLE_SANDBOX_API_URL },
  }));

const googleSettings = z
  .object({
    GOOGLE_PLAY_PACKAGE: needed,
    GOOGLE_PLAY_CLIENT_EMAIL: needed,
    GOOGLE_PLAY_PRIVATE_KEY: keySetting('rsa'),
    GOOGLE_PLAY_API_URL: hostSetting('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_TOKEN_URL: hostSetting('https://oauth2.googleapis.com/token'),
  })
  .transform((given) => ({
    packageName: given.GOOGLE_PLAY_PACKAGE,
    clientEmail: given.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: given.GOOGLE_PLAY_PRIVATE_KEY,
    apiUrl: given.GOOGLE_PLAY_API_URL,
    tokenUrl: given.GOOGLE_PLAY_TOKEN_URL,
  }));

/** A store with none of its settings is off. One with only some stops the start. */
export function readStoreSettings(settings: Settings) {
  const given = settings.read(z.looseObject({ STORE_TEST_ACCOUNTS: listSetting }));
  const hasAny = (shape: object) => Object.keys(shape).some((name) => name in given);
  return {
    apple: hasAny(appleSettings.in.shape) ? settings.read(appleSettings) : null,
    google: hasAny(googleSettings.in.shape) ? settings.read(googleSettings) : null,
    testAccounts: given.STORE_TEST_ACCOUNTS.map((email) => email.toLowerCase()),
  };
}
