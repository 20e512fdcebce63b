/** The operating system's settings page and URL handlers. Both methods return a promise. */
export const System = [
  'openSettings', // () opens this app's page in the system settings
  'openUrl', // (url) passes a tel:, mailto: or maps URL to another app
];
