import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { getFileExtension, getOutputFormat } from '../domain/attachments/fileTypes';
import { PAGES_PAPER_SIZE, renderPagesHtml } from '../domain/documents/renderPagesHtml';
import { buildFileName } from '../domain/fileNames';
import { joinParts } from '../domain/text';
import { resolveAttachmentUri } from './attachments.service';
import { shareFileCopy } from './sharing.service';

// About 200 dpi on A4.
const PRINTED_PAGE_OPTIONS = { maxShortSide: 1650, quality: 0.8 };

/** Shares the file of `page` under a name made of `nameParts`. */
export function useSharePage() {
  const platform = usePlatform();
  return useMutation({
    mutationFn: async ({ page, nameParts }) =>
      shareFileCopy(platform, {
        uri: await resolveAttachmentUri(platform.files, page),
        fileName: buildFileName(nameParts, getFileExtension(page)),
        mimeType: page.mimeType,
      }),
  });
}

async function readAsDataUri({ files, images }, page) {
  const format = getOutputFormat(page);
  const sourceUri = await resolveAttachmentUri(files, page);
  const { uri } = await images.resize(sourceUri, { ...PRINTED_PAGE_OPTIONS, format });
  const base64 = await files.readBase64(uri).finally(() => files.removeTemporaryFile(uri));
  return `data:image/${format};base64,${base64}`;
}

/** Shares `pages`, which are pictures, as one PDF under a name made of `nameParts`. */
export function useSharePagesAsPdf() {
  const platform = usePlatform();
  return useMutation({
    mutationFn: async ({ pages, nameParts }) => {
      const imageUris = [];
      // One at a time, so that only one decoded picture is in memory.
      for (const page of pages) imageUris.push(await readAsDataUri(platform, page));
      await platform.printer.sharePdf({
        html: renderPagesHtml(joinParts(nameParts), imageUris),
        paperSize: PAGES_PAPER_SIZE,
        fileName: buildFileName(nameParts, 'pdf'),
      });
    },
  });
}
