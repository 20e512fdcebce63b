import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';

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

/** Shares a copy of `uri`, because the share sheet shows the file's own name. */
export async function shareFileCopy({ files, sharing }, { uri, fileName, mimeType }) {
  const copyUri = await files.copyToTemporaryFile(uri, fileName);
  await sharing.shareFile({ uri: copyUri, fileName, mimeType });
}
