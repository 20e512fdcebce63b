import { getThumbnailPath } from '../../../storage/paths';
import { resolveThumbnailUri } from '../../../storage/thumbnails';
import { createTestStore } from '../../support/createTestStore';

const FILE_URI = 'attachments/side.jpg';

let files;
let disk;
let renderThumbnail;
beforeEach(async () => {
  ({ files, disk } = await createTestStore());
  await files.writeText(FILE_URI, 'full image');
  renderThumbnail = jest.fn(() => files.writeTemporaryFile('small.jpg', 'thumbnail', 'utf8'));
});

const requestThumbnail = (signal = new AbortController().signal) =>
  resolveThumbnailUri(files, FILE_URI, { renderThumbnail, signal });

test('simultaneous and later requests render a thumbnail once', async () => {
  await Promise.all([requestThumbnail(), requestThumbnail()]);
  await requestThumbnail();

  expect(renderThumbnail).toHaveBeenCalledTimes(1);
});

test('an aborted request renders nothing', async () => {
  await expect(requestThumbnail(AbortSignal.abort())).rejects.toThrow('aborted');
  expect(renderThumbnail).not.toHaveBeenCalled();
});

test('a half-written thumbnail is made again', async () => {
  disk.onOperation = ({ name, path, applyPartially }) => {
    if (name !== 'write' || !path.includes('/thumbnails/')) return;
    applyPartially();
    throw new Error('Interrupted');
  };
  await expect(requestThumbnail()).rejects.toThrow('Interrupted');
  disk.onOperation = () => {};

  await requestThumbnail();

  expect(await files.readText(getThumbnailPath(FILE_URI))).toBe('thumbnail');
});

test('an image deleted while its thumbnail renders leaves no file', async () => {
  renderThumbnail.mockImplementationOnce(async () => {
    await files.remove(FILE_URI);
    return renderThumbnail();
  });

  await requestThumbnail();

  expect(await files.listNames('thumbnails')).toEqual([]);
});
