import { ImageManipulator } from 'expo-image-manipulator';
import { limitSize } from '../domain/attachments/limitSize';

// A decoded 12-megapixel image holds 48 MB, so native objects are released without waiting
// for the garbage collector.
async function runAndRelease(sharedObject, operation) {
  try {
    return await operation(sharedObject);
  } finally {
    sharedObject.release();
  }
}

const readSize = async (context) =>
  runAndRelease(await context.renderAsync(), ({ width, height }) => ({ width, height }));

const saveImage = async (context, { format = 'jpeg', quality }) =>
  runAndRelease(await context.renderAsync(), async (image) => {
    const { uri, width, height } = await image.saveAsync({ format, compress: quality });
    return { uri, width, height };
  });

/** The Images interface on expo-image-manipulator, which applies EXIF orientation on loading. */
export const createDeviceImages = () => ({
  resize: (uri, options) =>
    runAndRelease(ImageManipulator.manipulate(uri), async (context) => {
      const size = await readSize(context);
      const limitedSize = limitSize(size, options);
      if (limitedSize !== size) context.resize(limitedSize);
      return saveImage(context, options);
    }),
  rotate: (uri, options) =>
    runAndRelease(ImageManipulator.manipulate(uri), (context) =>
      saveImage(context.rotate(90), options),
    ),
});
