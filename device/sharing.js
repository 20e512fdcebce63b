import { shareAsync } from 'expo-sharing';

export const createDeviceSharing = () => ({
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
});
