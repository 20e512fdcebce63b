import { useTranslation } from 'react-i18next';
import { ZoomImage } from '../../../components/attachments/ZoomImage';
import { EmptyState } from '../../../components/display/EmptyState';
import { getErrorMessage } from '../../../domain/errors';
import { usePdfPageImage } from '../../../services/documentViewer.service';

// About 220 dpi on A4, so that small print stays sharp when zoomed.
const PDF_PAGE_WIDTH_PX = 1800;

function ProblemSlide({ fileName, problem }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={fileName ?? t('documents.editor.otherKind')}
      message={t(problem.messageKey, problem.messageValues)}
    />
  );
}

function PdfSlide({ slide, fileName, ...imageProps }) {
  const { uri, error } = usePdfPageImage(slide.uri, slide.pdfPageIndex, PDF_PAGE_WIDTH_PX);
  if (error) return <ProblemSlide fileName={fileName} problem={getErrorMessage(error)} />;
  return <ZoomImage uri={uri} {...imageProps} />;
}

/** Shows one result of useSlides. Takes ZoomImage's `label` and `pageSize`. */
export function Slide({ slide, fileName, ...imageProps }) {
  if (slide.problem) return <ProblemSlide fileName={fileName} problem={slide.problem} />;
  if (slide.pdfPageIndex === undefined) return <ZoomImage uri={slide.uri} {...imageProps} />;
  return <PdfSlide slide={slide} fileName={fileName} {...imageProps} />;
}
