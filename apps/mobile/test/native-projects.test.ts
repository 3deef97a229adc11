import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const APP = join(__dirname, '..');
const MODULES = join(APP, '../../node_modules');
const CALLKEEP = 'react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java';

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const project = join(scratch, 'app');
const read = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, name), join(project, name), { recursive: true });
  symlinkSync(MODULES, join(scratch, 'node_modules'));
  // Prebuild edits this file, so the scratch project has its own.
  cpSync(join(MODULES, CALLKEEP), join(project, 'node_modules', CALLKEEP));
  const template = join(MODULES, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [
      join(MODULES, 'expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--platform',
      Platform.OS,
      '--template',
      template,
    ],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}, 300_000);

afterAll(() => rmSync(scratch, { recursive: true }));

function checkIos() {
  const plist = read('ios/InvestorNetwork/Info.plist').replace(/>\s+</g, '><');
  const [, modes] = /<key>UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(plist);
  expect(modes).toContain('<string>voip</string>');
  expect(modes).toContain('<string>audio</string>');
  expect(plist).toMatch(/NSMicrophoneUsageDescription<\/key><string>Let others hear you/);
  expect(plist).toMatch(/NSCameraUsageDescription<\/key><string>[^<]*video calls/);
  expect(read('ios/InvestorNetwork/InvestorNetwork.entitlements')).toContain('aps-environment');

  const delegate = read('ios/InvestorNetwork/AppDelegate.swift');
  expect(delegate).toContain('import PushKit');
  expect(delegate).toMatch(
    /didFinishLaunching[^]*RNCallKeep\.setup[^]*voipRegistration\(\)[^]*startReactNative/,
  );
  expect(delegate).toMatch(/PKPushRegistryDelegate[^]*didReceiveIncomingPushWith[^]*reportNewIncomingCall/);
  const header = 'InvestorNetwork/InvestorNetwork-Bridging-Header.h';
  expect(read(`ios/${header}`)).toMatch(/RNCallKeep\.h[^]*RNVoipPushNotificationManager\.h/);
  expect(read('ios/InvestorNetwork.xcodeproj/project.pbxproj')).toContain(`BRIDGING_HEADER = "${header}"`);
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const granted = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g)];
  expect(granted.map(([, name]) => name)).toEqual(
    expect.arrayContaining([
      ...['RECORD_AUDIO', 'CAMERA', 'MODIFY_AUDIO_SETTINGS', 'WAKE_LOCK', 'POST_NOTIFICATIONS'],
      ...['CALL_PHONE', 'READ_PHONE_NUMBERS', 'MANAGE_OWN_CALLS'],
      ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_PHONE_CALL', 'FOREGROUND_SERVICE_MICROPHONE'],
    ]),
  );
  const [service] = /<service [^>]*VoiceConnectionService[^]*?<\/service>/.exec(manifest);
  expect(service).toContain('android:permission="android.permission.BIND_TELECOM_CONNECTION_SERVICE"');
  expect(service).toContain('android:foregroundServiceType="phoneCall|microphone"');
  expect(service).toContain('<action android:name="android.telecom.ConnectionService"/>');

  const exported = [...read(`node_modules/${CALLKEEP}`).matchAll(/@ReactMethod\s+public void (\w+)/g)].map(
    ([, name]) => name,
  );
  expect(exported).toEqual(expect.arrayContaining(['displayIncomingCall', 'startCall']));
  expect(exported).toEqual([...new Set(exported)]);
}

test('the generated project has the background modes, services and permissions that calls need', () =>
  Platform.OS === 'ios' ? checkIos() : checkAndroid());
