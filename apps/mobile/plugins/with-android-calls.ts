import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'io.wazo.callkeep.VoiceConnectionService';

const PERMISSIONS = [
  'CALL_PHONE',
  'READ_PHONE_NUMBERS',
  'MANAGE_OWN_CALLS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
].map((name) => `android.permission.${name}`);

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
  AndroidConfig.Permissions.withPermissions(withConnectionService(config), PERMISSIONS);

export default withAndroidCalls;
