/**
 * The camera and the system's pickers. Every method resolves to a list of temporary files,
 * `{ uri, fileName, mimeType }`, which is empty on cancel. `fileName` and `mimeType` can be null.
 * Pictures also have `takenAt`, a timestamp or null.
 */
export const Pickers = [
  'takePicture', // (). Asks for the camera permission, and rejects with PermissionDeniedError.
  'pickPictures', // ({ allowsMultiple })
  'pickFiles', // ({ allowsMultiple })
  'recoverPictures', // (). Returns, once, what was picked while Android had ended the app.
];
