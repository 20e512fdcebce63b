export const createDevicePrinter = () => ({});
