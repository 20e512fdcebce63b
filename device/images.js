export const createDeviceImages = () => ({});
