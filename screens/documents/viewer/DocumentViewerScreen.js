import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoomPager } from '../../../components/attachments/ZoomPager';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { useSlides } from '../../../services/documentViewer.service';
import { useShareAction } from '../useShareAction';
import { GoToPageDialog } from './GoToPageDialog';
import { Slide } from './Slide';

const MIN_SLIDE_COUNT_FOR_JUMP = 6;

const getSlideKey = ({ attachmentIndex, pdfPageIndex }) => `${attachmentIndex} ${pdfPageIndex}`;

function DocumentViewer({ slides, title, pages, initialPageIndex, nameParts }) {
  const { t } = useTranslation();
  const shareAction = useShareAction(pages, nameParts);
  const [slideIndex, setSlideIndex] = useState(() =>
    slides.findIndex((slide) => slide.attachmentIndex === initialPageIndex),
  );
  // ZoomPager takes its position only on mount, so each jump remounts it.
  const [jumpCount, setJumpCount] = useState(0);
  const [isJumpDialogOpen, setIsJumpDialogOpen] = useState(false);

  function jumpToSlide(index) {
    setSlideIndex(index);
    setJumpCount(jumpCount + 1);
  }

  const jumpAction = {
    icon: 'keypad-outline',
    label: t('documents.viewer.goToPage'),
    onPress: () => setIsJumpDialogOpen(true),
  };
  const canJump = slides.length >= MIN_SLIDE_COUNT_FOR_JUMP;

  return (
    <ScreenFrame title={title} actions={canJump ? [jumpAction, shareAction] : [shareAction]}>
      <ZoomPager
        key={jumpCount}
        pages={slides}
        index={slideIndex}
        onIndexChange={setSlideIndex}
        getPageKey={getSlideKey}
        renderPage={(slide, { index, pageSize }) => (
          <Slide
            slide={slide}
            fileName={pages[slide.attachmentIndex].fileName}
            label={t('documents.pages.number', { number: index + 1 })}
            pageSize={pageSize}
          />
        )}
      />
      {isJumpDialogOpen && (
        <GoToPageDialog
          pageCount={slides.length}
          onSelectIndex={jumpToSlide}
          onDismiss={() => setIsJumpDialogOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

/** Params: `title`, `pages` (saved or not), `initialPageIndex`, and `nameParts` for sharing. */
export function DocumentViewerScreen({ route }) {
  const slides = useSlides(route.params.pages);
  if (!slides) return <LoadingScreen title={route.params.title} />;
  return <DocumentViewer slides={slides} {...route.params} />;
}
