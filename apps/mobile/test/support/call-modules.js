// Stand-ins for the native side of calls and push. `emit` plays the system's part.
function mockModule(methods) {
  const listeners = new Map();
  return {
    ...Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()])),
    addEventListener(event, listener) {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
    emit: (event, data) => listeners.get(event)?.(data),
  };
}

jest.mock('react-native-callkeep', () => ({
  __esModule: true,
  CONSTANTS: { END_CALL_REASONS: { REMOTE_ENDED: 2, UNANSWERED: 3, ANSWERED_ELSEWHERE: 4, MISSED: 6 } },
  default: {
    ...mockModule(
      'registerPhoneAccount registerAndroidEvents setAvailable setReachable clearInitialEvents backToForeground ' +
        'displayIncomingCall answerIncomingCall startCall setCurrentCallActive reportConnectedOutgoingCallWithUUID ' +
        'setMutedCall reportEndCallWithUUID',
    ),
    getAudioRoutes: jest.fn(async () => [{ type: 'Phone' }, { type: 'Speaker' }]),
    setAudioRoute: jest.fn(async () => {}),
    setup: jest.fn(async () => true),
    hasPhoneAccount: jest.fn(async () => true),
  },
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  const getRandomBytes = (count) => Uint8Array.from(randomBytes(count));
  return { randomUUID, getRandomBytes, getRandomBytesAsync: async (count) => getRandomBytes(count) };
});

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const callService = { start: jest.fn(async () => {}) };
  const requireNativeModule = (name) =>
    name === 'CallService' ? callService : expo.requireNativeModule(name);
  return Object.create(expo, { requireNativeModule: { value: requireNativeModule } });
});

jest.mock('react-native-voip-push-notification', () => mockModule('registerVoipToken'));

jest.mock('react-native-incall-manager', () =>
  mockModule('start stop setForceSpeakerphoneOn startRingtone stopRingtone startRingback stopRingback'),
);

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  RTCAudioSession: mockModule('audioSessionDidActivate audioSessionDidDeactivate'),
  registerGlobals: jest.fn(),
}));

jest.mock('expo-task-manager', () => {
  const tasks = mockModule('');
  return { defineTask: tasks.addEventListener, emit: tasks.emit };
});

jest.mock('expo-notifications', () => {
  const notifications = mockModule(
    'registerTaskAsync setNotificationChannelAsync scheduleNotificationAsync dismissNotificationAsync ' +
      'requestPermissionsAsync getLastNotificationResponse clearLastNotificationResponse',
  );
  return {
    ...notifications,
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'push-token-1' })),
    addPushTokenListener: (listener) => notifications.addEventListener('token', listener),
    addNotificationResponseReceivedListener: (listener) => notifications.addEventListener('tap', listener),
  };
});
