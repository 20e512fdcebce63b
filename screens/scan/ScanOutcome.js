import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/display/Notice';
import { ProgressDialog } from '../../components/overlays/ProgressDialog';
import { buildReviewItems, getScannedText } from '../../domain/review/reviewItems';
import { ReviewSheet } from './ReviewSheet';

/**
 * Shows the state of a scan session: its progress, its problem or its review sheet.
 * `findMoreSuggestions(text)` derives further suggestions from the scanned text.
 */
export function ScanOutcome({ session, currentValues, labels, findMoreSuggestions, onApply }) {
  const { t } = useTranslation();
  const { status, source, progress, problem, suggestions } = session.state;
  const host = session.cloudHost;

  if (status === 'idle') return null;
  if (status === 'failed') {
    return <Notice tone="danger" message={t(problem.messageKey, problem.messageValues)} />;
  }
  if (status === 'scanning') {
    return (
      <ProgressDialog
        icon="scan-outline"
        title={t('scan.progress.title')}
        message={t(`scan.progress.${source}`, { host })}
        progress={progress}
        onCancel={session.reset}
      />
    );
  }
  if (suggestions.length === 0) return <Notice tone="accent" message={t('scan.problems.noText')} />;

  const moreSuggestions = findMoreSuggestions?.(getScannedText(suggestions)) ?? [];
  const items = buildReviewItems([...suggestions, ...moreSuggestions], currentValues);
  if (items.length === 0) return <Notice tone="accent" message={t('scan.problems.noValues')} />;

  function applySelection(selectedValues) {
    session.reset();
    onApply(selectedValues);
  }

  return (
    <ReviewSheet
      subtitle={t(`scan.review.${source}`, { host })}
      items={items}
      currentValues={currentValues}
      labels={labels}
      onApply={applySelection}
      onDismiss={session.reset}
    />
  );
}
