import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/controls/DeleteRow';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { SectionHeading } from '../../components/display/SectionHeading';
import { EditorScreen } from '../../components/editor/EditorScreen';
import { useEditor } from '../../components/editor/useEditor';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import {
  checkTimestampPairs,
  defineIncidentRules,
  toFormValues,
} from '../../domain/incidents/incidentForm';
import { useBike } from '../../services/bikes.service';
import { useDeleteIncident, useIncident, useSaveIncident } from '../../services/incidents.service';
import { FIELDS_BY_STEP } from './fields/fieldsByStep';

// The kind stays fixed, since changing it would drop the details of a theft.
const EDITABLE_STEPS = ['time', 'place', 'description', 'police', 'photos'];

function StepSection({ step, ...fieldProps }) {
  const { t } = useTranslation();
  const Fields = FIELDS_BY_STEP[step];
  return (
    <>
      <SectionHeading>{t(`incidents.steps.${step}.title`)}</SectionHeading>
      <Fields {...fieldProps} />
    </>
  );
}

function IncidentEditor({ bike, incident, onlyStep, navigation }) {
  const { t } = useTranslation();
  const saveIncident = useSaveIncident();
  const deleteIncident = useDeleteIncident();
  const editor = useEditor({
    record: toFormValues(incident),
    defineRules: defineIncidentRules,
    checkValues: checkTimestampPairs,
    saveValues: (values) =>
      saveIncident.mutateAsync({ bikeId: bike.id, incidentId: incident.id, values }),
  });
  const closeEditorAndDetail = () => navigation.pop(2);

  return (
    <EditorScreen editor={editor} title={t('incidents.edit')}>
      {(onlyStep ? [onlyStep] : EDITABLE_STEPS).map((step) => (
        <StepSection key={step} step={step} form={editor} kind={incident.kind} bike={bike} />
      ))}
      {!onlyStep && (
        <MenuGroup>
          <DeleteRow
            label={t('incidents.delete.label')}
            title={t('incidents.delete.title')}
            message={t('incidents.delete.message')}
            onDelete={() =>
              editor.closeAfter(deleteIncident.mutateAsync(incident.id), closeEditorAndDetail)
            }
          />
        </MenuGroup>
      )}
    </EditorScreen>
  );
}

/** Params: `bikeId`, `incidentId`, and `step` to show only the fields of that assistant step. */
export function IncidentEditorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId, incidentId, step } = route.params;
  const bike = useBike(bikeId);
  const incident = useIncident(incidentId);
  if (!bike || !incident) return <LoadingScreen title={t('incidents.edit')} />;
  return <IncidentEditor bike={bike} incident={incident} onlyStep={step} navigation={navigation} />;
}
