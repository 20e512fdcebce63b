import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../services/toast.service';
import { useDialog } from '../overlays/DialogProvider';
import { useRecordForm } from './useRecordForm';

/**
 * useRecordForm for a whole screen: it asks before unsaved edits are dropped, and goes back after
 * a save unless `onSaved` navigates instead. `hasOtherChanges` covers state outside the form.
 */
export function useEditor({ onSaved, hasOtherChanges = false, ...formOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const isFinishedRef = useRef(false);

  function finishEditing(navigate, result) {
    isFinishedRef.current = true;
    if (navigate) navigate(result);
    else navigation.goBack();
  }

  const form = useRecordForm({
    ...formOptions,
    onSaved: (result) => finishEditing(onSaved, result),
  });
  const { isDirty } = useFormState({ control: form.control });

  const confirmDiscard = () =>
    requestConfirmation({
      icon: 'create-outline',
      title: t('forms.discard.title'),
      message: t('forms.discard.message'),
      confirmLabel: t('forms.discard.confirm'),
      cancelLabel: t('forms.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isDirty || hasOtherChanges, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  /** Closes the editor without asking once `operation`, such as a deletion, has succeeded. */
  const closeAfter = (operation, navigate) =>
    operation.then((result) => finishEditing(navigate, result), showErrorToast);

  return { ...form, closeAfter };
}
