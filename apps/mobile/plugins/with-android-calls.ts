import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { editSource } from './edit-source';

const SERVICE = 'io.wazo.callkeep.VoiceConnectionService';
const MODULE = 'react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java';

const PERMISSIONS = [
  'CALL_PHONE',
  'READ_PHONE_NUMBERS',
  'MANAGE_OWN_CALLS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
].map((name) => `android.permission.${name}`);

/** Mends two faults of react-native-callkeep 4.3.16, in the installed package, which Gradle compiles. */
function mendCallKeep(original: string) {
  let source = original;
  // The New Architecture refuses a module that exports a name twice. The app calls the longer forms.
  for (const name of ['displayIncomingCall', 'startCall']) {
    const method = `\n    public void ${name}(String uuid, String number, String callerName) {`;
    source = editSource(source, `@ReactMethod${method}`, `// Not exported.${method}`);
  }
  // Before Android 12, watching other calls starts a loop that blocks every native module. The app has no use for it.
  return editSource(
    source,
    'if (permissionCheck == PackageManager.PERMISSION_GRANTED) {\n            if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.S) {',
    'if (false) {\n            if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.S) {',
  );
}

const withMendedCallKeep: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const path = createRequire(join(project.modRequest.projectRoot, 'package.json')).resolve(MODULE);
      await writeFile(path, mendCallKeep(await readFile(path, 'utf8')));
      return project;
    },
  ]);

const withConnectionService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    const attributes = {
      'android:name': SERVICE,
      'android:exported': 'true' as const,
      'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
      'android:foregroundServiceType': 'phoneCall|microphone',
    };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: attributes,
        'intent-filter': [{ action: [{ $: { 'android:name': 'android.telecom.ConnectionService' } }] }],
      },
    ];
    return project;
  });

/** Lets Android's phone app ring for ours. CallKeep's own plugin stops at Expo SDK 56. */
const withAndroidCalls: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(withConnectionService(withMendedCallKeep(config)), PERMISSIONS);

export default withAndroidCalls;
