/** Resolves to the image at `uri` as a data uri, which printing needs. `options` go to resize. */
export async function encodeImageAsDataUri({ files, images }, uri, options) {
  const image = await images.resize(uri, options);
  const base64 = await files
    .readBase64(image.uri)
    .finally(() => files.removeTemporaryFile(image.uri));
  return `data:image/${options.format};base64,${base64}`;
}
