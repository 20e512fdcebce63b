import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/editor/FormDialog';
import { useRecordForm } from '../../components/editor/useRecordForm';
import { TextField } from '../../components/fields/TextField';

const defineRules = (rule) => ({ name: rule.text({ isRequired: true }) });

/** Asks for the name of a checklist or item, and closes once `saveName(name)` has resolved. */
export function NameDialog({ title, name, saveName, onDismiss }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    record: { name },
    defineRules,
    saveValues: (values) => saveName(values.name),
    onSaved: onDismiss,
  });
  return (
    <FormDialog form={form} title={title} onDismiss={onDismiss}>
      <TextField
        control={form.control}
        name="name"
        icon="text-outline"
        label={t('checklists.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
