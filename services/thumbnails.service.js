import { useQuery } from '@tanstack/react-query';
import { usePdfReader } from '../context/PdfReaderContext';
import { usePlatform } from '../context/PlatformContext';
import { getFileKind, getOutputFormat } from '../domain/attachments/fileTypes';
import { resolveThumbnailUri } from '../storage/thumbnails';
import { FILE_URI_QUERY_KEY } from './attachments.service';
import { usePdfPageImage } from './documentViewer.service';

// Wide enough for a Garage card, the largest place that shows a thumbnail.
const THUMBNAIL_OPTIONS = { maxWidth: 720, maxHeight: 1440, quality: 0.8 };
const PDF_THUMBNAIL_WIDTH = 360;

// Both hooks return undefined while the thumbnail loads, and null if the file cannot be read.

/** The thumbnail of a stored image or PDF. It is made on first use and kept. */
export function useStoredThumbnailUri(attachment) {
  const { files, images } = usePlatform();
  const pdfReader = usePdfReader();

  async function renderThumbnail(sourceUri) {
    if (getFileKind(attachment) === 'pdf') {
      return pdfReader.renderPage(sourceUri, 0, PDF_THUMBNAIL_WIDTH);
    }
    const format = getOutputFormat(attachment);
    return (await images.resize(sourceUri, { ...THUMBNAIL_OPTIONS, format })).uri;
  }

  const { data, isError } = useQuery({
    queryKey: [...FILE_URI_QUERY_KEY, 'thumbnail', attachment.fileUri],
    // The signal aborts when the row scrolls away, so visible rows do not wait behind it.
    queryFn: ({ signal }) =>
      resolveThumbnailUri(files, attachment.fileUri, { renderThumbnail, signal }),
    retryOnMount: false,
  });
  return isError ? null : data;
}

/** The thumbnail of a PDF that is not stored yet. It is removed on unmount. */
export function useDraftPdfThumbnailUri(pdfUri) {
  const { uri, error } = usePdfPageImage(pdfUri, 0, PDF_THUMBNAIL_WIDTH);
  return error ? null : uri;
}
