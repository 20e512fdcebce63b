import { mapBackupTypes, parseOutline } from './backupSchema';
import { checkFileEntry, matchFileEntries } from './fileEntries';
import { assertLinksResolve, assertUniqueKeys } from './recordLinks';
import { BASE64_GROUP_LENGTH, streamBackupFile } from './streamBackupFile';

const BASE64_GROUP_BYTES = 3;

/** Returns the decoded size of `base64`, or NaN unless it is whole, valid groups. */
function measureBase64(base64) {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  const expectedBytes = (base64.length / BASE64_GROUP_LENGTH) * BASE64_GROUP_BYTES - paddingLength;
  try {
    return atob(base64).length === expectedBytes ? expectedBytes : NaN;
  } catch {
    return NaN;
  }
}

/**
 * Reads and checks the whole backup at `uri` without changing anything. Returns the `backup` that
 * planImport and importBackup take, or throws an InvalidBackupError for the first problem.
 */
export async function inspectBackup(files, uri, progressOptions) {
  const contentSizes = [];
  function measureContent({ contentIndex, base64 }) {
    const byteCount = contentSizes[contentIndex] ?? 0;
    const followsPadding = base64 !== '' && byteCount % BASE64_GROUP_BYTES !== 0;
    contentSizes[contentIndex] = followsPadding ? NaN : byteCount + measureBase64(base64);
  }

  const outlineText = await streamBackupFile(files, uri, measureContent, progressOptions);
  const outline = parseOutline(outlineText);
  const records = mapBackupTypes((type) => outline[type]);
  assertUniqueKeys(records);
  assertLinksResolve(records);
  const fileEntries = outline.files.map((entry) => checkFileEntry(entry, contentSizes));

  return {
    uri,
    exportedAt: outline.exportedAt,
    settings: outline.settings,
    records,
    recordBytes: outlineText.length,
    fileEntriesByRecord: matchFileEntries(records, fileEntries),
  };
}
