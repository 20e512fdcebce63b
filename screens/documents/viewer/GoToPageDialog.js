import { useTranslation } from 'react-i18next';
import { useRecordForm } from '../../../components/editor/useRecordForm';
import { NumberField } from '../../../components/fields/NumberField';
import { Dialog } from '../../../components/overlays/Dialog';

export function GoToPageDialog({ pageCount, onSelectIndex, onDismiss }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    record: {},
    defineRules: (rule) => ({
      pageNumber: rule.integer({ min: 1, max: pageCount, isRequired: true }),
    }),
    saveValues: ({ pageNumber }) => onSelectIndex(pageNumber - 1),
    onSaved: onDismiss,
  });
  const actions = [
    { label: t('documents.viewer.go'), onPress: form.submit },
    { label: t('common.cancel'), variant: 'text', onPress: onDismiss },
  ];
  return (
    <Dialog title={t('documents.viewer.goToPage')} actions={actions} onDismiss={onDismiss}>
      <NumberField
        control={form.control}
        name="pageNumber"
        label={t('documents.viewer.pageNumber')}
        placeholder={`1–${pageCount}`}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
