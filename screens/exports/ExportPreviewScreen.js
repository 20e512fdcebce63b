import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/display/Notice';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Spinner } from '../../components/display/Spinner';
import { Text } from '../../components/display/Text';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { colors, radii, spacing } from '../../constants/theme';
import { getErrorMessage } from '../../domain/errors';
import { getReportTitle } from '../../domain/reports/buildReport';
import { getDefaultOptions, listReportOptions } from '../../domain/reports/reportOptions';
import { MAX_PAGES_PER_DOCUMENT } from '../../services/prepareReport';
import {
  useDossierSnapshot,
  usePreparedReport,
  useReportContext,
  useShareReport,
} from '../../services/reports.service';
import { ReportOptions } from './ReportOptions';
import { ReportPages } from './ReportPages';
import { useSaleOffer } from './useSaleOffer';

function PreparationStatus({ progress, error, retry }) {
  const { t } = useTranslation();
  if (error) {
    const { messageKey, messageValues } = getErrorMessage(error);
    const action = { label: t('common.errorScreen.retry'), onPress: retry };
    return <Notice tone="danger" message={t(messageKey, messageValues)} action={action} />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.progress]}>
      <Spinner size="large" />
      <Text color="textSecondary" style={styles.centeredText}>
        {t('exports.preparing')}
      </Text>
      <ProgressBar progress={progress} label={t('exports.preparing')} />
    </View>
  );
}

function ShareFooter({ layout, onShared }) {
  const { t } = useTranslation();
  const shareReport = useShareReport();
  return (
    <>
      {layout !== null && (
        <Text variant="caption" style={styles.centeredText}>
          {t('exports.pageCount', { count: layout.pageCount })}
        </Text>
      )}
      <Button
        label={t(shareReport.isPending ? 'exports.creating' : 'exports.share')}
        icon="share-outline"
        isDisabled={layout === null}
        isBusy={shareReport.isPending}
        onPress={() => shareReport.mutate(layout, { onSuccess: onShared })}
      />
    </>
  );
}

function ExportPreview({ kind, dossier, incident }) {
  const { t } = useTranslation();
  const offerToMarkSold = useSaleOffer(dossier.bike);
  const context = useReportContext();
  const [optionList] = useState(() => listReportOptions(kind, dossier, context));
  const [options, setOptions] = useState(() => getDefaultOptions(optionList));
  const request = { kind, dossier, incident, options };
  const { preparedReport, ...status } = usePreparedReport(request);
  const [latestLayout, setLatestLayout] = useState(null);
  // Pages that were laid out under earlier options must never be shared.
  const layout = latestLayout?.preparedReport === preparedReport ? latestLayout : null;

  return (
    <ScreenFrame
      title={getReportTitle(request, t)}
      footer={
        <ShareFooter layout={layout} onShared={kind === 'transfer' ? offerToMarkSold : undefined} />
      }
    >
      <View style={styles.content}>
        {optionList.length > 0 && (
          <ReportOptions
            kind={kind}
            optionList={optionList}
            options={options}
            onChange={setOptions}
          />
        )}
        {preparedReport?.warnings.map((warning) => (
          <Notice
            key={warning}
            tone="accent"
            message={t(`exports.warnings.${warning}`, { max: MAX_PAGES_PER_DOCUMENT })}
          />
        ))}
        <View style={styles.preview}>
          {preparedReport !== undefined && (
            <ReportPages
              key={JSON.stringify(options)}
              preparedReport={preparedReport}
              onLaidOut={(pages) => setLatestLayout({ ...pages, preparedReport })}
            />
          )}
          {layout === null && <PreparationStatus {...status} />}
        </View>
      </View>
    </ScreenFrame>
  );
}

/** Params: `bikeId`, `kind` ('full', 'transfer', 'timeline' or 'report'), and a report's `incidentId`. */
export function ExportPreviewScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, kind, incidentId } = route.params;
  const dossier = useDossierSnapshot(bikeId);
  if (!dossier) return <LoadingScreen title={getReportTitle({ kind }, t)} />;

  const incident = dossier.incidents.find(({ id }) => id === incidentId);
  return <ExportPreview kind={kind} dossier={dossier} incident={incident} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  preview: { flex: 1 },
  progress: {
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  centeredText: { textAlign: 'center' },
});
