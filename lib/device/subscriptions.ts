import { Linking, Platform } from 'react-native';

/** Opens the app store's own page for changing or cancelling subscriptions. */
export const openStoreSubscriptions = () =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
