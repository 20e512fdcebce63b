/**
 * The camera and the system's pickers. Every method resolves to a list of temporary files,
 * `{ uri, fileName, mimeType }`, which is empty on cancel. `fileName` and `mimeType` can be null.
 * Images also have `takenAt`, a timestamp or null.
 */
export const Pickers = [
  'captureImage', // (). Asks for the camera permission, and rejects with PermissionDeniedError.
  'pickImages', // ({ allowsMultiple })
  'pickFiles', // ({ allowsMultiple })
  'recoverImages', // (). Returns, once, what was picked while Android had ended the app.
];
