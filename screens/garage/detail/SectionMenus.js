import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { useBikeRecords } from '../../../services/records.service';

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

export function CoreSections({ bike }) {
  return (
    <MenuGroup>
      <CountedSectionRow bike={bike} routeName="Photos" recordType="photos" icon="images-outline" />
      <CountedSectionRow
        bike={bike}
        routeName="Documents"
        recordType="documents"
        icon="document-text-outline"
      />
      <SectionRow bike={bike} routeName="ServiceHistory" icon="construct-outline" />
      <SectionRow bike={bike} routeName="Reminders" icon="notifications-outline" />
    </MenuGroup>
  );
}

export function FurtherSections({ bike }) {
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
      <SectionRow bike={bike} routeName="Parking" icon="location-outline" />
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
