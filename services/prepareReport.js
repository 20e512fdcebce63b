// `tools` is `{ files, images, pdfReader }`.
import { getFileKind, getOutputFormat } from '../domain/attachments/fileTypes';
import { StorageFullError } from '../domain/errors';
import { buildReport } from '../domain/reports/buildReport';
import {
  filterPictures,
  getPictureKey,
  listPictures,
  PICTURE_LIMITS,
} from '../domain/reports/pictures';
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

async function inspectDocument(tools, document) {
  const pageLists = await Promise.all(
    listDocumentPages(document).map((attachment) =>
      listAttachmentPages(tools, attachment).catch(skipUnreadableFile),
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

function encodeImage(tools, uri, { attachment, size }) {
  const format = size === 'page' ? getOutputFormat(attachment) : 'jpeg';
  return encodeImageAsDataUri(tools, uri, {
    ...PICTURE_LIMITS[size],
    format,
    quality: JPEG_QUALITY,
  });
}

async function encodePicture(tools, picture) {
  const { files, pdfReader } = tools;
  const uri = await files.resolveUri(picture.attachment.fileUri);
  if (picture.pageIndex === undefined) return encodeImage(tools, uri, picture);
  const pageUri = await pdfReader.renderPage(uri, picture.pageIndex, PICTURE_LIMITS.page.maxWidth);
  return encodeImage(tools, pageUri, picture).finally(() => files.removeTemporaryFile(pageUri));
}

// One picture at a time, so that only one is ever decoded in memory.
async function encodePictures(tools, pictures, { pictureCache, signal, onProgress }) {
  const pictureUrls = {};
  for (const [index, picture] of pictures.entries()) {
    const key = getPictureKey(picture);
    pictureUrls[key] =
      pictureCache.get(key) ??
      (await runAbortable(() => encodePicture(tools, picture).catch(skipUnreadableFile), signal));
    pictureCache.set(key, pictureUrls[key]);
    onProgress((index + 1) / pictures.length);
  }
  return pictureUrls;
}

/**
 * Builds a report and inlines its pictures at print size. Resolves to `{ report, pictureUrls,
 * warnings }`. `pictureCache` is a Map that keeps encoded pictures between calls.
 */
export async function prepareReport(tools, { request, context, ...encodingOptions }) {
  const attachedDocuments = await Promise.all(
    listSelectedDocuments(request.dossier, request.options).map((document) =>
      inspectDocument(tools, document),
    ),
  );
  const report = buildReport({ ...request, attachedDocuments }, context);
  const pictureUrls = await encodePictures(tools, listPictures(report), encodingOptions);
  const hasUnreadableFiles =
    Object.values(pictureUrls).includes(null) ||
    attachedDocuments.some((document) => document.hasUnreadableFiles);
  const hasOmittedPages = attachedDocuments.some(
    ({ pages, pageCount }) => pages.length < pageCount,
  );
  return {
    report: filterPictures(report, (picture) => pictureUrls[getPictureKey(picture)]),
    pictureUrls,
    warnings: [hasUnreadableFiles && 'unreadableFiles', hasOmittedPages && 'omittedPages'].filter(
      Boolean,
    ),
  };
}
