/** Newest first. Imported timestamps can carry any offset, so they are not compared as text. */
export const sortPhotos = (photos) =>
  photos
    .map((photo) => ({ photo, time: Date.parse(photo.takenAt) }))
    .sort((left, right) => right.time - left.time)
    .map(({ photo }) => photo);
