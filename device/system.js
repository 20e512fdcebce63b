import { Linking } from 'react-native';

export const createDeviceSystem = () => ({
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
});
