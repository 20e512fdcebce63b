import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { DataRow } from '../../components/display/DataRow';
import { Notice } from '../../components/display/Notice';
import { SectionHeading } from '../../components/display/SectionHeading';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../context/SettingsContext';
import { listIncidentRows, listOwnerRows } from '../../domain/incidents/incidentRows';
import { useBike } from '../../services/bikes.service';
import { useIncident } from '../../services/incidents.service';
import { FactsChecklist } from './FactsChecklist';
import { IncidentPhotos } from './IncidentPhotos';
import { StolenNotice } from './StolenNotice';
import { useStatusChange } from './useStatusChange';

function RowGroup({ rows }) {
  return (
    <MenuGroup variant="outlined">
      {rows.map(({ field, label, value }) => (
        <DataRow key={field} label={label} value={value} isCopyable={field === 'policeRef'} />
      ))}
    </MenuGroup>
  );
}

function TheftStatus({ bike }) {
  const { t } = useTranslation();
  const requestStatusChange = useStatusChange(bike);
  if (bike.status === 'stolen') return <StolenNotice bike={bike} />;
  return (
    <Notice
      message={t('incidents.notStolenNotice')}
      action={{
        label: t('incidents.status.stolen.action'),
        onPress: () => requestStatusChange('stolen'),
      }}
    />
  );
}

export function IncidentDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { bikeId, incidentId } = route.params;
  const bike = useBike(bikeId);
  const incident = useIncident(incidentId);
  if (!bike || !incident) return <LoadingScreen title={t('bike.sections.Incidents')} />;

  const ownerRows = listOwnerRows(incident, { t });
  const openEditor = (step) => navigation.navigate('IncidentEditor', { bikeId, incidentId, step });
  const openReport = () =>
    navigation.navigate('ExportPreview', { bikeId, kind: 'report', incidentId });

  return (
    <Screen
      title={t(`common.incidentKinds.${incident.kind}`)}
      actions={[{ icon: 'create-outline', label: t('incidents.edit'), onPress: openEditor }]}
      footer={
        <Button
          label={t('incidents.openReport')}
          icon="document-text-outline"
          onPress={openReport}
        />
      }
    >
      {incident.kind === 'theft' && <TheftStatus bike={bike} />}
      <RowGroup rows={listIncidentRows(incident, { t, formatters })} />
      {ownerRows.length > 0 && (
        <>
          <SectionHeading>{t('incidents.facts.contact')}</SectionHeading>
          <RowGroup rows={ownerRows} />
        </>
      )}
      <IncidentPhotos incident={incident} />
      <FactsChecklist bike={bike} incident={incident} onOpenStep={openEditor} />
      <Notice message={t('common.disclaimer')} />
    </Screen>
  );
}
