// `dependencies` is `{ files, images, pdfReader }`.
import { getFileKind, getOutputFormat } from '../domain/attachments/fileTypes';
import { StorageFullError } from '../domain/errors';
import { buildReport } from '../domain/reports/buildReport';
import {
  filterImages,
  getImageKey,
  listImages,
  IMAGE_LIMITS,
} from '../domain/reports/reportImages';
import { listSelectedDocuments } from '../domain/reports/reportOptions';
import { runAbortable } from '../domain/runAbortable';
import { listDocumentPages } from '../domain/schemas/document';
import { encodeImageAsDataUri } from './encodeImageAsDataUri';

export const MAX_PAGES_PER_DOCUMENT = 10;
const JPEG_QUALITY = 0.78;

/** One unreadable file must not block a report: it is left out, and the preview says so. */
function skipUnreadableFile(error) {
  if (error instanceof StorageFullError) throw error;
  return null;
}

/** Resolves to null if `attachment` cannot be printed. */
async function listAttachmentPages({ files, pdfReader }, attachment) {
  const fileKind = getFileKind(attachment);
  if (fileKind !== 'pdf') return fileKind === 'image' ? [{ attachment }] : null;
  const pageSizes = await pdfReader.listPageSizes(await files.resolveUri(attachment.fileUri));
  return pageSizes.map((_size, pageIndex) => ({ attachment, pageIndex }));
}

async function inspectDocument(dependencies, document) {
  const pageLists = await Promise.all(
    listDocumentPages(document).map((attachment) =>
      listAttachmentPages(dependencies, attachment).catch(skipUnreadableFile),
    ),
  );
  const pages = pageLists.filter(Boolean).flat();
  return {
    document,
    pages: pages.slice(0, MAX_PAGES_PER_DOCUMENT),
    pageCount: pages.length,
    hasUnreadableFiles: pageLists.includes(null),
  };
}

function encodeAtPrintSize(dependencies, uri, { attachment, size }) {
  const format = size === 'page' ? getOutputFormat(attachment) : 'jpeg';
  return encodeImageAsDataUri(dependencies, uri, {
    ...IMAGE_LIMITS[size],
    format,
    quality: JPEG_QUALITY,
  });
}

async function encodeImage(dependencies, image) {
  const { files, pdfReader } = dependencies;
  const uri = await files.resolveUri(image.attachment.fileUri);
  if (image.pageIndex === undefined) return encodeAtPrintSize(dependencies, uri, image);
  const pageUri = await pdfReader.renderPage(uri, image.pageIndex, IMAGE_LIMITS.page.maxWidth);
  return encodeAtPrintSize(dependencies, pageUri, image).finally(() =>
    files.removeTemporaryFile(pageUri),
  );
}

// One image at a time, so that only one is ever decoded in memory.
async function encodeImages(dependencies, images, { imageCache, signal, onProgress }) {
  const imageUrls = {};
  for (const [index, image] of images.entries()) {
    const key = getImageKey(image);
    imageUrls[key] =
      imageCache.get(key) ??
      (await runAbortable(
        () => encodeImage(dependencies, image).catch(skipUnreadableFile),
        signal,
      ));
    imageCache.set(key, imageUrls[key]);
    onProgress((index + 1) / images.length);
  }
  return imageUrls;
}

/**
 * Builds a report and inlines its images at print size. Resolves to `{ report, imageUrls,
 * warnings }`. `imageCache` is a Map that keeps encoded images between calls.
 */
export async function prepareReport(dependencies, { request, context, ...encodingOptions }) {
  const attachedDocuments = await Promise.all(
    listSelectedDocuments(request.dossier, request.options).map((document) =>
      inspectDocument(dependencies, document),
    ),
  );
  const report = buildReport({ ...request, attachedDocuments }, context);
  const imageUrls = await encodeImages(dependencies, listImages(report), encodingOptions);
  const hasUnreadableFiles =
    Object.values(imageUrls).includes(null) ||
    attachedDocuments.some((document) => document.hasUnreadableFiles);
  const hasOmittedPages = attachedDocuments.some(
    ({ pages, pageCount }) => pages.length < pageCount,
  );
  return {
    report: filterImages(report, (image) => imageUrls[getImageKey(image)]),
    imageUrls,
    warnings: [hasUnreadableFiles && 'unreadableFiles', hasOmittedPages && 'omittedPages'].filter(
      Boolean,
    ),
  };
}
