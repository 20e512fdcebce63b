/**
 * Files bundled with the app. An `assetModule` is the value of importing such a file. Both
 * methods return a promise.
 */
export const Assets = [
  'readText', // (assetModule) → string
  'readBase64', // (assetModule) → string
];
