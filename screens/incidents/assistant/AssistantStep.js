import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useParsedValues, useRecordForm } from '../../../components/editor/useRecordForm';
import {
  ASSISTANT_STEPS,
  checkTimestampPairs,
  RULE_DEFINITIONS_BY_STEP,
  toIncidentFields,
} from '../../../domain/incidents/incidentForm';
import { FactsChecklist } from '../FactsChecklist';
import { FIELDS_BY_STEP } from '../fields/fieldsByStep';
import { AssistantLayout } from './AssistantLayout';
import { useAndroidBackButton } from './useAndroidBackButton';

/** Calls `onChange` with the form's parsed values whenever they differ from `draftValues`. */
function useDraftUpdates(form, draftValues, onChange) {
  const formValues = useParsedValues(form, Object.keys(form.fieldSchemas));
  const hasChanges = Object.entries(formValues).some(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(draftValues[name] ?? null),
  );
  useEffect(() => {
    if (hasChanges) onChange(formValues);
  });
}

/** The form of `draft.step`, with the `saveValues` and `onSaved` of useRecordForm. */
export function AssistantStep({
  bike,
  draft,
  notice,
  actions,
  onChangeValues,
  onOpenStep,
  ...submitOptions
}) {
  const { t } = useTranslation();
  const { step, values } = draft;
  const form = useRecordForm({
    record: values,
    defineRules: RULE_DEFINITIONS_BY_STEP[step],
    checkValues: values.kind === 'theft' ? checkTimestampPairs : undefined,
    ...submitOptions,
  });
  const { isSubmitting } = useFormState({ control: form.control });
  useDraftUpdates(form, values, onChangeValues);

  const previousStep = ASSISTANT_STEPS[ASSISTANT_STEPS.indexOf(step) - 1];
  const openPreviousStep = () => onOpenStep(previousStep);
  useAndroidBackButton({ isEnabled: previousStep !== undefined, onPress: openPreviousStep });

  const isChecklist = step === 'checklist';
  const Fields = FIELDS_BY_STEP[step];
  const footer = (
    <>
      {previousStep !== undefined && (
        <Button
          label={t('common.back')}
          aria-label={t('incidents.assistant.previous')}
          variant="outlined"
          style={styles.previousButton}
          onPress={openPreviousStep}
        />
      )}
      <Button
        label={t(isChecklist ? 'incidents.assistant.finish' : 'incidents.assistant.next')}
        isBusy={isSubmitting}
        style={styles.nextButton}
        onPress={form.submit}
      />
    </>
  );

  return (
    <AssistantLayout step={step} bikeName={bike.name} actions={actions} footer={footer}>
      {notice}
      {isChecklist ? (
        <FactsChecklist
          bike={bike}
          incident={toIncidentFields(values)}
          onOpenStep={(factStep) => onOpenStep(factStep, step)}
        />
      ) : (
        <Fields form={form} kind={values.kind} bike={bike} />
      )}
    </AssistantLayout>
  );
}

const styles = StyleSheet.create({
  previousButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3, maxWidth: '100%' },
});
