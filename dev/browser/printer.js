export const createBrowserPrinter = () => ({});
