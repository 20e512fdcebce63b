import { sumBy } from '../../domain/collections';
import { getTimestamp } from '../../domain/dates';
import { ignoreFailure } from '../storeErrors';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupSchema';
import { collectBackupContent } from './collectBackupContent';
import { assertFreeSpace } from './freeSpace';
import { trackProgress } from './progress';
import { CHUNK_BYTES } from './streamBackupFile';

const BASE64_GROWTH = 4 / 3;

/** Returns the JSON of `fields` without its closing brace, so that more fields can follow. */
const openJsonObject = (fields) => JSON.stringify(fields).slice(0, -1);

async function writeAttachments(files, writer, attachments, advanceProgress) {
  for (const [index, { uri, ...entry }] of attachments.entries()) {
    const separator = index === 0 ? '' : ',';
    await writer.append(`${separator}\n${openJsonObject(entry)},"base64":"`, 'utf8');
    for (let offset = 0; offset < entry.size; offset += CHUNK_BYTES) {
      const bytes = await files.readBytes(uri, offset, CHUNK_BYTES);
      await writer.append(await files.convertBytesToText(bytes, 'base64'), 'utf8');
      await advanceProgress(bytes.length);
    }
    await writer.append('"}', 'utf8');
  }
}

/** Streams a backup into a temporary file. Returns `{ uri, missingFileCount }`. */
export function exportBackup({ store, files }, { settings, fileName }, progressOptions) {
  // Inside a transaction, no other change can remove a file that is still to be read.
  return store.runTransaction(async (transaction) => {
    const { records, attachments, missingFileCount } = await collectBackupContent(
      transaction,
      files,
    );
    const header = openJsonObject({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: getTimestamp(),
      ...records,
      settings,
    });
    const attachmentBytes = sumBy(attachments, (attachment) => attachment.size);
    await assertFreeSpace(files, header.length + attachmentBytes * BASE64_GROWTH);

    const writer = await files.openTemporaryWriter(fileName);
    try {
      await writer.append(`${header},"files":[`, 'utf8');
      const advanceProgress = trackProgress(attachmentBytes, progressOptions);
      await writeAttachments(files, writer, attachments, advanceProgress);
      await writer.append(']}\n', 'utf8');
      return { uri: await writer.close(), missingFileCount };
    } catch (error) {
      await ignoreFailure(writer.discard());
      throw error;
    }
  });
}
