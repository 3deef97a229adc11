import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

export const notificationPermission = {
  isGranted: async () => (await getPermissionsAsync()).granted,

  /** Shows the system's question, or its settings once it will no longer ask. */
  async ask() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted) await (canAskAgain ? requestPermissionsAsync() : Linking.openSettings());
  },
};
