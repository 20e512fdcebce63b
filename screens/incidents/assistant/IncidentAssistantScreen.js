import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/display/Notice';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { useDialog } from '../../../components/overlays/DialogProvider';
import { useFormatters } from '../../../context/SettingsContext';
import {
  createIncidentDraft,
  FIRST_STEP,
  getNextStep,
} from '../../../domain/incidents/incidentDraft';
import { useBike } from '../../../services/bikes.service';
import {
  useDiscardIncidentDraft,
  useSaveIncidentDraft,
  useStoredIncidentDraft,
} from '../../../services/incidentDrafts.service';
import { useSaveIncident } from '../../../services/incidents.service';
import { useBikeRecords } from '../../../services/records.service';
import { useStatusChange } from '../useStatusChange';
import { AssistantStep } from './AssistantStep';

function IncidentAssistant({ bike, photos, storedDraft, navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestConfirmation } = useDialog();
  const requestStatusChange = useStatusChange(bike);
  const saveIncident = useSaveIncident();
  const saveDraft = useSaveIncidentDraft(bike.id);
  const discardDraft = useDiscardIncidentDraft();
  const [draft, setDraft] = useState(() => storedDraft ?? createIncidentDraft(bike, photos));

  function updateDraft({ values, ...changes }) {
    const nextDraft = { ...draft, ...changes, values: { ...draft.values, ...values } };
    setDraft(nextDraft);
    saveDraft.mutate(nextDraft);
  }

  function showReport(incident) {
    discardDraft.mutate(bike.id);
    navigation.replace('ExportPreview', {
      bikeId: bike.id,
      kind: 'report',
      incidentId: incident.id,
    });
    if (incident.kind === 'theft' && bike.status !== 'stolen') requestStatusChange('stolen');
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('incidents.draft.discardTitle'),
      message: t('incidents.draft.discardMessage'),
      confirmLabel: t('forms.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft.mutate(bike.id);
    setDraft(createIncidentDraft(bike, photos));
  }

  const isRestored = draft === storedDraft;
  const discardAction = {
    icon: 'trash-outline',
    label: t('incidents.draft.discard'),
    onPress: confirmDiscard,
  };
  const submitOptions =
    draft.step === 'checklist'
      ? {
          saveValues: () => saveIncident.mutateAsync({ bikeId: bike.id, values: draft.values }),
          onSaved: showReport,
        }
      : {
          saveValues: (values) => values,
          onSaved: (values) => updateDraft({ values, step: getNextStep(draft), returnStep: null }),
        };

  return (
    <AssistantStep
      key={`${draft.startedAt} ${draft.step}`}
      bike={bike}
      draft={draft}
      notice={
        isRestored && (
          <Notice
            message={t('incidents.draft.restored', { startedAt: formatDateTime(draft.startedAt) })}
            action={discardAction}
          />
        )
      }
      actions={isRestored || draft.step === FIRST_STEP ? [] : [discardAction]}
      onChangeValues={(values) => updateDraft({ values })}
      onOpenStep={(step, returnStep) => updateDraft({ step, returnStep })}
      {...submitOptions}
    />
  );
}

export function IncidentAssistantScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const bike = useBike(bikeId);
  const photos = useBikeRecords('photos', bikeId);
  const storedDraft = useStoredIncidentDraft(bikeId);
  if (!bike || !photos || storedDraft === undefined) {
    return <LoadingScreen title={t('bike.exports.assistant.label')} />;
  }
  return (
    <IncidentAssistant
      bike={bike}
      photos={photos}
      storedDraft={storedDraft}
      navigation={navigation}
    />
  );
}
