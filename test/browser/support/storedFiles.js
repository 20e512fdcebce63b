// Reads the IndexedDB database behind dev/browser/files.js, for the garage that `page` shows.

function queryFiles(page, path) {
  return page.evaluate(async (requestedPath) => {
    const waitForResult = (request, eventName = 'success') =>
      new Promise((resolve, reject) => {
        request.addEventListener(eventName, () => resolve(request.result));
        request.addEventListener('error', () => reject(request.error));
      });
    const sampleName = new URLSearchParams(window.location.search).get('sample');
    const databaseName = sampleName === null ? 'headbadge' : `headbadge-sample${sampleName}`;
    const database = await waitForResult(indexedDB.open(databaseName));
    const files = database.transaction('files').objectStore('files');
    const result = await waitForResult(
      requestedPath ? files.get(requestedPath) : files.getAllKeys(),
    );
    database.close();
    if (!requestedPath) return result;

    const reader = new FileReader();
    reader.readAsDataURL(result);
    return (await waitForResult(reader, 'load')).split(',')[1];
  }, path);
}

/** Resolves to `{ attachments, thumbnails }`, each a sorted list of paths. */
export async function listStoredFiles(page) {
  const paths = await queryFiles(page);
  const listDirectory = (directory) => paths.filter((path) => path.startsWith(`${directory}/`));
  return { attachments: listDirectory('attachments'), thumbnails: listDirectory('thumbnails') };
}

export const readStoredFile = async (page, path) =>
  Buffer.from(await queryFiles(page, path), 'base64');
