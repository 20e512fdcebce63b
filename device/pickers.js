export const createDevicePickers = () => ({});
