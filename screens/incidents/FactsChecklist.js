import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { SectionHeading } from '../../components/display/SectionHeading';
import { Spinner } from '../../components/display/Spinner';
import { listIncidentFacts } from '../../domain/incidents/listIncidentFacts';
import { useDossierFacts } from '../../services/dossierFacts.service';
import { getFactRoute } from '../garage/getFactRoute';

function FactRow({ label, isRecorded, onAdd }) {
  const { t } = useTranslation();
  return isRecorded ? (
    <MenuRow icon="checkmark-circle" label={label} value={t('bike.progress.recorded')} />
  ) : (
    <MenuRow
      icon="ellipse-outline"
      label={label}
      value={t('bike.progress.add')}
      valueColor="accent"
      onPress={onAdd}
    />
  );
}

/** Ticks what `incident` and the dossier hold. A missing fact leads to where it is entered. */
export function FactsChecklist({ bike, incident, onOpenStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dossierFacts = useDossierFacts(bike);
  if (!dossierFacts) return <Spinner />;

  return (
    <>
      <SectionHeading>{t('incidents.checklist.incident')}</SectionHeading>
      <MenuGroup>
        {listIncidentFacts(incident).map(({ key, step, isRecorded }) => (
          <FactRow
            key={key}
            label={t(`incidents.facts.${key}`)}
            isRecorded={isRecorded}
            onAdd={() => onOpenStep(step)}
          />
        ))}
      </MenuGroup>
      <SectionHeading>{t('incidents.checklist.bike')}</SectionHeading>
      <MenuGroup>
        {dossierFacts.map(({ key, isRecorded }) => (
          <FactRow
            key={key}
            label={t(`bike.facts.${key}.label`)}
            isRecorded={isRecorded}
            onAdd={() => navigation.navigate(...getFactRoute(key, bike.id))}
          />
        ))}
      </MenuGroup>
    </>
  );
}
