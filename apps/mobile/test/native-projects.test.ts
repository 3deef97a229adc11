import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import java from '@ast-grep/lang-java';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { Platform } from 'react-native';

// No compiler for either platform runs here. These tests check what the build is given, and that it parses.

const APP = join(__dirname, '..');
const MODULES = join(APP, '../../node_modules');
const CALLKEEP = 'react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java';

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const project = join(scratch, 'app');
const read = (path) => readFileSync(join(project, path), 'utf8');

const run = (program, ...args) =>
  execFileSync(process.execPath, [join(MODULES, program), ...args], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

const syntaxErrors = (language, source) =>
  parse(language, source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => node.text());

beforeAll(() => {
  registerDynamicLanguage({ java, kotlin, swift });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(join(APP, name), join(project, name), { recursive: true });
  symlinkSync(MODULES, join(scratch, 'node_modules'));
  const template = join(MODULES, 'expo/template.tgz');
  run('expo/bin/cli', 'prebuild', '--no-install', '--platform', Platform.OS, '--template', template);
}, 300_000);

afterAll(() => rmSync(scratch, { recursive: true }));

test.each(['java', 'kotlin', 'swift'])('the %s parser notices a mistake', (language) => {
  expect(syntaxErrors(language, 'class A { ) }')).not.toEqual([]);
});

function describeIos() {
  test('the introspected config has the scene, the background modes and a reason for each permission', () => {
    const { ios } = JSON.parse(run('expo/bin/cli', 'config', '--type', 'introspect', '--json'));
    expect(ios.entitlements).toHaveProperty('aps-environment');
    expect(ios.infoPlist).toMatchObject({
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        },
      },
      UIBackgroundModes: expect.arrayContaining(['audio', 'voip']),
      NSMicrophoneUsageDescription: expect.stringContaining('hear you'),
      NSCameraUsageDescription: expect.stringContaining('video calls'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Choose pictures'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save pictures'),
    });
    expect(read('ios/InvestorNetwork/Info.plist')).toContain('EXExpoAppSceneDelegate');
  });

  test('the app delegate parses, reports a VoIP push, and then starts React Native without a scene', () => {
    const delegate = read('ios/InvestorNetwork/AppDelegate.swift');
    expect(syntaxErrors('swift', delegate)).toEqual([]);
    expect(delegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
    expect(delegate).toMatch(
      /import PushKit[^]*didFinishLaunching[^]*RNCallKeep\.setup[^]*voiceChat[^]*voipRegistration/,
    );
    expect(delegate).toMatch(
      /didReceiveIncomingPushWith[^]*reportNewIncomingCall[^]*isLate \{[^]*initializeReactHost/,
    );
    const factory = join(MODULES, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h');
    expect(readFileSync(factory, 'utf8')).toMatch(
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
    );

    const header = 'InvestorNetwork/InvestorNetwork-Bridging-Header.h';
    expect(read(`ios/${header}`)).toMatch(/RNCallKeep\.h[^]*RNVoipPushNotificationManager\.h/);
    expect(read('ios/InvestorNetwork.xcodeproj/project.pbxproj')).toContain(`BRIDGING_HEADER = "${header}"`);
  });
}

function describeAndroid() {
  const permissionsIn = (manifest) =>
    [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g)].map(
      ([, name]) => name,
    );

  test('the manifest has the permissions and the connection service that calls need', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(permissionsIn(manifest)).toEqual(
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
  });

  test('the call service is linked, may hold the camera, and parses, as all the app’s Kotlin does', () => {
    const linked = run('expo/bin/autolinking', 'resolve', '--platform', 'android', '--json');
    expect(String(linked)).toContain('org.investornetwork.callservice.CallServiceModule');
    const manifest = read('modules/call-service/android/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:foregroundServiceType="phoneCall|microphone|camera"');
    expect(permissionsIn(manifest)).toContain('FOREGROUND_SERVICE_CAMERA');

    const sources = readdirSync(project, { recursive: true }).filter((path) => path.endsWith('.kt'));
    expect(sources).toHaveLength(4);
    expect(sources.flatMap((path) => syntaxErrors('kotlin', read(path)))).toEqual([]);
  });

  test('the installed CallKeep is patched: it exports no name twice, and neither blocks nor kills the app', () => {
    const source = readFileSync(join(MODULES, CALLKEEP), 'utf8');
    expect(syntaxErrors('java', source)).toEqual([]);
    const exported = [...source.matchAll(/@ReactMethod\s+public void (\w+)/g)].map(([, name]) => name);
    expect(exported).toEqual(expect.arrayContaining(['displayIncomingCall', 'startCall']));
    expect(exported).toEqual([...new Set(exported)]);
    expect(source).not.toMatch(/killProcess|Looper\.loop/);
  });
}

describe(`the generated ${Platform.OS} project`, Platform.OS === 'ios' ? describeIos : describeAndroid);
