import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { useFormatters } from '../../../context/SettingsContext';
import { useServices } from '../../../services/history.service';
import { useParkingSpot } from '../../../services/parking.service';
import { useBikeRecords } from '../../../services/records.service';
import { useSpotAge } from '../../parking/useSpotAge';
import { useReminderSummary } from '../../reminders/useReminderSummary';

function SectionRow({ bike, routeName, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      label={t(`bike.sections.${routeName}`)}
      onPress={() => navigation.navigate(routeName, { bikeId: bike.id })}
      {...rowProps}
    />
  );
}

function CountedSectionRow({ recordType, ...rowProps }) {
  const recordCount = useBikeRecords(recordType, rowProps.bike.id)?.length;
  return <SectionRow value={recordCount ? String(recordCount) : undefined} {...rowProps} />;
}

function useLastServiceDate(bikeId) {
  const { formatDate } = useFormatters();
  const lastDate = useServices(bikeId)?.[0]?.date;
  return lastDate && formatDate(lastDate);
}

export function CoreSections({ bike }) {
  const lastServiceDate = useLastServiceDate(bike.id);
  const reminderSummary = useReminderSummary(bike);
  return (
    <MenuGroup>
      <CountedSectionRow bike={bike} routeName="Photos" recordType="photos" icon="images-outline" />
      <CountedSectionRow
        bike={bike}
        routeName="Documents"
        recordType="documents"
        icon="document-text-outline"
      />
      <SectionRow
        bike={bike}
        routeName="ServiceHistory"
        icon="construct-outline"
        value={lastServiceDate}
      />
      <SectionRow
        bike={bike}
        routeName="Reminders"
        icon="notifications-outline"
        {...reminderSummary}
      />
    </MenuGroup>
  );
}

export function FurtherSections({ bike }) {
  const parkingAge = useSpotAge(useParkingSpot(bike.id));
  const hasIncidents = useBikeRecords('incidents', bike.id)?.length > 0;
  return (
    <MenuGroup>
      <CountedSectionRow bike={bike} routeName="Notes" recordType="notes" icon="shield-outline" />
      <CountedSectionRow
        bike={bike}
        routeName="Checklists"
        recordType="checklists"
        icon="checkbox-outline"
      />
      <SectionRow bike={bike} routeName="Parking" icon="location-outline" value={parkingAge} />
      <SectionRow bike={bike} routeName="Timeline" icon="git-commit-outline" />
      {(hasIncidents || bike.status === 'stolen') && (
        <CountedSectionRow
          bike={bike}
          routeName="Incidents"
          recordType="incidents"
          icon="alert-circle-outline"
        />
      )}
    </MenuGroup>
  );
}
