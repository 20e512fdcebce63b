import { useMemo } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { renderPreviewHtml } from '../../domain/reports/html/renderReport';

/** Shows the pages of `preparedReport`, and calls `onLaidOut({ pagesHtml, pageCount })`. */
export function ReportPages({ preparedReport, onLaidOut }) {
  const { t } = useTranslation();
  const { WebPage } = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const html = useMemo(() => renderPreviewHtml(preparedReport), [preparedReport]);

  function handleMessage({ layout, error }) {
    if (layout) onLaidOut(layout);
    else showBoundary(new Error(`The report's layout script failed: ${error}`));
  }

  return (
    <WebPage
      html={html}
      isInteractive
      accessibilityLabel={t('exports.preview')}
      onMessage={handleMessage}
      style={StyleSheet.absoluteFill}
    />
  );
}
