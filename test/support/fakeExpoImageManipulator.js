// expo-image-manipulator over fakeExpoFileSystem.js, following the library's Kotlin and Swift
// source. An image is a JSON file of `{ width, height, orientation?, hasGps? }`.
import { File, writeCacheFile } from './fakeExpoFileSystem';

const SIDEWAYS_ORIENTATIONS = [5, 6, 7, 8];

export const unreleasedObjects = new Set();
let savedCount = 0;

const swapSides = ({ width, height }) => ({ width: height, height: width });

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

// Decoding applies the orientation and drops all metadata.
async function decodeImage(uri) {
  const { width, height, orientation } = JSON.parse(await new File(uri).text());
  const size = { width, height };
  return SIDEWAYS_ORIENTATIONS.includes(orientation) ? swapSides(size) : size;
}

const createImage = (size) =>
  createSharedObject({
    ...size,
    async saveAsync({ format }) {
      savedCount += 1;
      const uri = writeCacheFile(`ImageManipulator/${savedCount}.${format}`, JSON.stringify(size));
      return { uri, ...size, base64: null };
    },
  });

function manipulate(uri) {
  let task = decodeImage(uri);
  function addTransformer(transformSize) {
    task = task.then(transformSize);
    return context;
  }
  const context = createSharedObject({
    resize: (size) => addTransformer(() => size),
    rotate: (degrees) => addTransformer((size) => (degrees % 180 === 0 ? size : swapSides(size))),
    renderAsync: async () => createImage(await task),
  });
  return context;
}

export const ImageManipulator = { manipulate };
