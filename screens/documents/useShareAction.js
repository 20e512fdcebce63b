import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { getFileKind } from '../../domain/attachments/fileTypes';
import { useSharePagesAsPdf } from '../../services/documentSharing.service';
import { useShareAttachment } from '../../services/sharing.service';

// All images of the PDF are in memory at once.
const MAX_COMBINED_PAGE_COUNT = 30;

const canCombinePages = (pages) =>
  pages.length <= MAX_COMBINED_PAGE_COUNT && pages.every((page) => getFileKind(page) === 'image');

/** The header action that shares `pages`. With several, it asks which. */
export function useShareAction(pages, nameParts) {
  const { t } = useTranslation();
  const { requestChoice } = useDialog();
  const sharePage = useShareAttachment();
  const sharePagesAsPdf = useSharePagesAsPdf();

  function listChoices() {
    const pageChoices = pages.map((page, index) => {
      const label = t('documents.pages.number', { number: index + 1 });
      const share = () => sharePage.mutate({ attachment: page, nameParts: [...nameParts, label] });
      return { label, value: share, variant: 'outlined' };
    });
    if (!canCombinePages(pages)) return pageChoices;
    const shareAll = () => sharePagesAsPdf.mutate({ pages, nameParts });
    return [{ label: t('documents.share.allPages'), value: shareAll }, ...pageChoices];
  }

  async function shareChosenPages() {
    const share = await requestChoice({
      icon: 'share-outline',
      title: t('documents.share.title'),
      choices: listChoices(),
    });
    share?.();
  }

  const shareOnlyPage = () => sharePage.mutate({ attachment: pages[0], nameParts });

  return {
    icon: 'share-outline',
    label: t('common.share'),
    isDisabled: sharePage.isPending || sharePagesAsPdf.isPending,
    onPress: pages.length === 1 ? shareOnlyPage : shareChosenPages,
  };
}
