import { usePdfReader } from '../context/PdfReaderContext';
import { usePlatform } from '../context/PlatformContext';
import { useLocale, useSettings } from '../context/SettingsContext';
import { getFileKind } from '../domain/attachments/fileTypes';
import { getToday } from '../domain/dates';
import { UserFacingError } from '../domain/errors';
import { isMonthFirstLocale } from '../domain/input/parseDate';
import {
  MAX_SCANNED_PAGE_COUNT,
  PDF_RENDER_WIDTH_PX,
  scanPages,
} from '../domain/receipt/scanPages';
import { resolveAttachmentUri } from './attachments.service';

function createPdfPage({ files, pdfReader }, uri, pageIndex) {
  async function recognizeWith(engine, options) {
    const imageUri = await pdfReader.renderPage(uri, pageIndex, PDF_RENDER_WIDTH_PX);
    return engine.recognize(imageUri, options).finally(() => files.removeTemporaryFile(imageUri));
  }
  return { readTextBoxes: () => pdfReader.readTextBoxes(uri, pageIndex), recognizeWith };
}

async function listAttachmentPages(readers, attachment) {
  const uri = await resolveAttachmentUri(readers.files, attachment);
  const fileKind = getFileKind(attachment);
  if (fileKind === 'image') {
    return [{ recognizeWith: (engine, options) => engine.recognize(uri, options) }];
  }
  if (fileKind !== 'pdf') {
    throw new UserFacingError(`Cannot scan mimeType "${attachment.mimeType}"`, {
      messageKey: 'scan.problems.unsupportedFile',
    });
  }
  const pageSizes = await readers.pdfReader.listPageSizes(uri);
  return pageSizes.map((_size, pageIndex) => createPdfPage(readers, uri, pageIndex));
}

// An unreadable attachment is skipped. Its error is thrown only if no other has a page.
async function listScannablePages(readers, attachments) {
  const results = await Promise.allSettled(
    attachments.map((attachment) => listAttachmentPages(readers, attachment)),
  );
  const pages = results.flatMap((result) => result.value ?? []);
  if (pages.length === 0) throw results[0].reason;
  return pages.slice(0, MAX_SCANNED_PAGE_COUNT);
}

/** `options` of both scans are `{ signal, onProgress }`. `cloudHost` is null while cloud scan is off. */
export function useScanner() {
  const { files, deviceOcr, cloudOcr } = usePlatform();
  const pdfReader = usePdfReader();
  const { deviceLocale } = useLocale();
  const { cloudOcrEnabled } = useSettings();

  const listPages = (attachments) => listScannablePages({ files, pdfReader }, attachments);

  async function scanOnDevice(attachments, options) {
    const pages = (await listPages(attachments)).map(({ readTextBoxes, recognizeWith }) => ({
      readTextBoxes,
      recognize: (pageOptions) => recognizeWith(deviceOcr, pageOptions),
    }));
    return scanPages(pages, {
      ...options,
      today: getToday(),
      prefersMonthFirst: isMonthFirstLocale(deviceLocale),
    });
  }

  return {
    cloudHost: cloudOcrEnabled && cloudOcr ? cloudOcr.host : null,
    listPages,
    scanOnDevice,
    scanPageInCloud: (page, options) => page.recognizeWith(cloudOcr, options),
  };
}
