/** The system share sheet. */
export const Sharing = [
  'shareFile', // ({ uri, fileName, mimeType }) → promise. `uri` is a temporary file of that name.
];
