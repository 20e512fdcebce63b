import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { getFileExtension, getMimeType } from '../domain/attachments/fileTypes';
import { buildFileName } from '../domain/fileNames';
import { resolveAttachmentUri } from './attachments.service';

// The receiving app may read a file after the share sheet closes, so shared temporary files stay
// until the next launch clears them.

/** Shares `{ text, fileName, mimeType }` as a file. */
export function useShareText() {
  const { files, sharing } = usePlatform();
  return useMutation({
    mutationFn: async ({ text, fileName, mimeType }) => {
      const uri = await files.writeTemporaryFile(fileName, text, 'utf8');
      await sharing.shareFile({ uri, fileName, mimeType });
    },
  });
}

/** Shares `attachment` under a file name built from `nameParts`. */
export function useShareAttachment() {
  const { files, sharing } = usePlatform();
  return useMutation({
    mutationFn: async ({ attachment, nameParts }) => {
      const fileName = buildFileName(nameParts, getFileExtension(attachment));
      const sourceUri = await resolveAttachmentUri(files, attachment);
      // A copy, because the share sheet shows the file's own name.
      const uri = await files.copyToTemporaryFile(sourceUri, fileName);
      await sharing.shareFile({ uri, fileName, mimeType: getMimeType(attachment) });
    },
  });
}
