import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePdfReader } from '../context/PdfReaderContext';
import { usePlatform } from '../context/PlatformContext';
import { getFileKind } from '../domain/attachments/fileTypes';
import { getErrorMessage } from '../domain/errors';
import { ignoreFailure } from '../storage/storeErrors';
import { resolveAttachmentUri } from './attachments.service';

async function listFileSlides(pdfReader, fileKind, uri) {
  if (fileKind === 'image') return [{ uri }];
  if (fileKind === 'other') {
    return [{ problem: { messageKey: 'documents.viewer.unsupportedType' } }];
  }
  return pdfReader.listPageSizes(uri).then(
    (pageSizes) => pageSizes.map((_size, pdfPageIndex) => ({ uri, pdfPageIndex })),
    (error) => [{ problem: getErrorMessage(error) }],
  );
}

/**
 * Lists what the viewer swipes through: a slide for each image (`uri`), each page of a PDF (`uri`
 * and `pdfPageIndex`), and each file that cannot be shown (`problem`). All have `attachmentIndex`.
 */
export function useSlides(attachments) {
  const { files } = usePlatform();
  const pdfReader = usePdfReader();

  async function listAttachmentSlides(attachment, attachmentIndex) {
    const uri = await resolveAttachmentUri(files, attachment);
    const slides = await listFileSlides(pdfReader, getFileKind(attachment), uri);
    return slides.map((slide) => ({ ...slide, attachmentIndex }));
  }

  return useQuery({
    queryKey: ['slides', attachments],
    queryFn: async () => (await Promise.all(attachments.map(listAttachmentSlides))).flat(),
    gcTime: 0,
    throwOnError: true,
  }).data;
}

/** Renders a PDF page to an image that lasts until unmount. Returns `{ uri }`, `{ error }` or {}. */
export function usePdfPageImage(pdfUri, pageIndex, widthPx) {
  const { files } = usePlatform();
  const pdfReader = usePdfReader();
  const [resultsByKey, setResultsByKey] = useState({});
  const key = `${pdfUri} ${pageIndex}`;

  useEffect(() => {
    const rendering = pdfReader.renderPage(pdfUri, pageIndex, widthPx);
    rendering.then(
      (uri) => setResultsByKey({ [key]: { uri } }),
      (error) => setResultsByKey({ [key]: { error } }),
    );
    return () => {
      ignoreFailure(rendering.then(files.removeTemporaryFile));
    };
  }, [files, pdfReader, pdfUri, pageIndex, widthPx, key]);

  return resultsByKey[key] ?? {};
}
