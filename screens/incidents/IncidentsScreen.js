import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { EmptyState } from '../../components/display/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { INCIDENT_KIND_ICONS } from '../../constants/icons';
import { useFormatters } from '../../context/SettingsContext';
import { useBike } from '../../services/bikes.service';
import { useIncidents } from '../../services/incidents.service';
import { StolenNotice } from './StolenNotice';

function IncidentCard({ incident, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [firstPlaceLine] = incident.place.split('\n');
  return (
    <MenuGroup variant="outlined">
      <MenuRow
        icon={INCIDENT_KIND_ICONS[incident.kind]}
        label={t(`common.incidentKinds.${incident.kind}`)}
        value={formatDate(incident.occurredAt)}
        description={firstPlaceLine}
        onPress={onPress}
      />
    </MenuGroup>
  );
}

export function IncidentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const bike = useBike(bikeId);
  const incidents = useIncidents(bikeId);
  const title = t('bike.sections.Incidents');
  if (!bike || !incidents) return <LoadingScreen title={title} />;

  const addAction = {
    label: t('incidents.add'),
    onPress: () => navigation.navigate('IncidentAssistant', { bikeId }),
  };

  return (
    <ListScreen
      title={title}
      header={bike.status === 'stolen' && <StolenNotice bike={bike} />}
      items={incidents}
      renderItem={(incident) => (
        <IncidentCard
          incident={incident}
          onPress={() => navigation.navigate('IncidentDetail', { bikeId, incidentId: incident.id })}
        />
      )}
      empty={
        <EmptyState
          icon="alert-circle-outline"
          title={t('incidents.empty.title')}
          message={t('incidents.empty.message')}
          action={addAction}
        />
      }
      footer={incidents.length > 0 && <Button {...addAction} />}
    />
  );
}
