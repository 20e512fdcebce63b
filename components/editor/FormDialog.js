import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormState } from 'react-hook-form';
import { Dialog } from '../overlays/Dialog';

/** A Dialog around a few fields of `form`, the result of useRecordForm, with Save and Cancel. */
export function FormDialog({ form, onDismiss, ...dialogProps }) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const actions = [
    { label: t('common.save'), isBusy: isSubmitting, onPress: form.submit },
    { label: t('common.cancel'), variant: 'text', onPress: onDismiss },
  ];
  // Once there is typed text, only Cancel drops it.
  return (
    <Dialog
      actions={actions}
      onDismiss={isDirty ? () => Keyboard.dismiss() : onDismiss}
      {...dialogProps}
    />
  );
}
