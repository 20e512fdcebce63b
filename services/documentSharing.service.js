import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { useLocale } from '../context/SettingsContext';
import { getOutputFormat } from '../domain/attachments/fileTypes';
import { renderPagesHtml } from '../domain/documents/renderPagesHtml';
import { buildFileName } from '../domain/fileNames';
import { getPaperSize } from '../domain/reports/paperSize';
import { joinParts } from '../domain/text';
import { resolveAttachmentUri } from './attachments.service';
import { encodeImageAsDataUri } from './encodeImageAsDataUri';

// About 200 dpi on A4.
const PRINTED_PAGE_OPTIONS = { maxShortSide: 1650, quality: 0.8 };

async function encodePage(platform, page) {
  const uri = await resolveAttachmentUri(platform.files, page);
  return encodeImageAsDataUri(platform, uri, {
    ...PRINTED_PAGE_OPTIONS,
    format: getOutputFormat(page),
  });
}

/** Shares `pages`, which are images, as one PDF under a name made of `nameParts`. */
export function useSharePagesAsPdf() {
  const platform = usePlatform();
  const paperSize = getPaperSize(useLocale().region);
  return useMutation({
    mutationFn: async ({ pages, nameParts }) => {
      const imageUris = [];
      // One at a time, so that only one decoded image is in memory.
      for (const page of pages) imageUris.push(await encodePage(platform, page));
      await platform.printer.sharePdf({
        html: renderPagesHtml(joinParts(nameParts), imageUris, paperSize),
        paperSize,
        fileName: buildFileName(nameParts, 'pdf'),
      });
    },
  });
}
