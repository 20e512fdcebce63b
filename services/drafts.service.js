// Turns picked files into drafts: temporary files that are ready to be stored.
import { z } from 'zod';
import { BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES } from '../constants/limits';
import { detectMimeType, getFileKind, getOutputFormat } from '../domain/attachments/fileTypes';
import { StorageFullError, UserFacingError } from '../domain/errors';
import { allowNull, id } from '../domain/schemas/fields';
import { photoSchema } from '../domain/schemas/photo';
import { readPreference, writePreference } from '../storage/preferences';
import { ignoreFailure } from '../storage/storeErrors';
import { resolveAttachmentUri } from './attachments.service';
import { showErrorToast } from './toast.service';

const PHOTO_OPTIONS = { maxWidth: 2400, maxHeight: 2400, format: 'jpeg', quality: 0.85 };
// The long side has no limit of its own, so that a long receipt keeps its width. Android crashes
// when it draws a bitmap of more than about 26 megapixels.
const PAPER_OPTIONS = { maxShortSide: 2400, maxPixelCount: 24_000_000, quality: 0.9 };
const MIN_FREE_BYTES = 30 * BYTES_PER_MEGABYTE;

const PICK_TARGET_KEY = 'pickTarget';
const pickTargetSchema = z.object({
  purpose: z.enum(['photo', 'paper']),
  bikeId: allowNull(id),
  subject: photoSchema.shape.subject,
});

export const discardDrafts = (files, drafts) =>
  Promise.allSettled(drafts.map((draft) => files.removeTemporaryFile(draft.uri)));

async function assertWithinSizeLimit(files, uri) {
  const byteCount = await files.getSize(uri);
  if (byteCount <= MAX_ATTACHMENT_BYTES) return;
  throw new UserFacingError(`The file at uri "${uri}" has ${byteCount} bytes`, {
    messageKey: 'photos.errors.tooLarge',
    messageValues: { maxMegabytes: MAX_ATTACHMENT_BYTES / BYTES_PER_MEGABYTE },
  });
}

/** Runs `transform`, a method of Images, and returns the `{ uri, mimeType }` of its result. */
async function transformImage(files, transform, sourceUri, options) {
  // On a full disk, Android's encoder leaves a truncated file and reports success.
  const freeBytes = (await files.getFreeBytes()) ?? Infinity;
  if (freeBytes < MIN_FREE_BYTES) throw new StorageFullError(sourceUri);
  const { uri } = await transform(sourceUri, options).catch((cause) => {
    throw new UserFacingError(`Cannot decode the image at uri "${sourceUri}"`, {
      messageKey: 'photos.errors.unreadable',
      messageValues: { count: 1 },
      cause,
    });
  });
  return { uri, mimeType: `image/${options.format}` };
}

async function prepareDraft({ files, images }, pickedFile, purpose) {
  await assertWithinSizeLimit(files, pickedFile.uri);
  const original = {
    ...pickedFile,
    mimeType: detectMimeType(pickedFile),
    fileHash: await files.computeHash(pickedFile.uri),
  };
  if (purpose === 'paper' && getFileKind(original) !== 'image') return original;

  const options =
    purpose === 'photo' ? PHOTO_OPTIONS : { ...PAPER_OPTIONS, format: getOutputFormat(original) };
  const converted = await transformImage(files, images.resize, original.uri, options);
  await discardDrafts(files, [original]);
  return { ...original, ...converted };
}

// A toast holds one message, so it gives the first cause and how many files share it.
function reportFailures(errors) {
  const [{ message, messageKey = 'common.errors.unexpected', messageValues }] = errors;
  const count = errors.filter((error) => error.messageKey === messageKey).length;
  showErrorToast(
    new UserFacingError(message, { messageKey, messageValues: { ...messageValues, count } }),
  );
}

/** Returns a draft of each usable one of `pickedFiles`, and reports the others in a toast. */
export async function prepareDrafts(platform, pickedFiles, purpose) {
  const drafts = [];
  const errors = [];
  for (const pickedFile of pickedFiles) {
    try {
      drafts.push(await prepareDraft(platform, pickedFile, purpose));
    } catch (error) {
      errors.push(error);
      await discardDrafts(platform.files, [pickedFile]);
    }
  }
  if (errors.length > 0) reportFailures(errors);
  return drafts;
}

/** The `target` of the latest call to pickDrafts, also from an earlier run of the app, or null. */
export const readPickTarget = (keyValueStore) =>
  readPreference(keyValueStore, PICK_TARGET_KEY, pickTargetSchema);

/** `source` is 'camera', 'library' or 'files'; `target` is `{ purpose, bikeId, subject }`. */
export async function pickDrafts(platform, { source, allowsMultiple = false, target }) {
  const { keyValueStore, pickers } = platform;
  const openPicker = {
    camera: pickers.captureImage,
    library: pickers.pickImages,
    files: pickers.pickFiles,
  }[source];
  // Android may end the app while the picker is open, and deliver the image to the next run.
  await ignoreFailure(writePreference(keyValueStore, PICK_TARGET_KEY, target));
  return prepareDrafts(platform, await openPicker({ allowsMultiple }), target.purpose);
}

/** Returns a new draft of the image `attachment`, turned 90° clockwise. */
export async function createRotatedDraft({ files, images }, attachment) {
  const sourceUri = await resolveAttachmentUri(files, attachment);
  const options = { format: getOutputFormat(attachment), quality: PAPER_OPTIONS.quality };
  const rotated = await transformImage(files, images.rotate, sourceUri, options);
  return { ...rotated, fileName: attachment.fileName, fileHash: attachment.fileHash };
}
