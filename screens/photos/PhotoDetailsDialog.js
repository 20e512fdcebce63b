import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/editor/FormDialog';
import { useRecordForm } from '../../components/editor/useRecordForm';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { PHOTO_SUBJECTS } from '../../domain/schemas/photo';
import { useUpdatePhoto } from '../../services/photos.service';

const defineRules = (rule) => ({ caption: rule.text(), subject: rule.selection() });

export function PhotoDetailsDialog({ photo, onDismiss }) {
  const { t } = useTranslation();
  const updatePhoto = useUpdatePhoto();
  const form = useRecordForm({
    record: photo,
    defineRules,
    saveValues: (values) => updatePhoto.mutateAsync({ photoId: photo.id, values }),
    onSaved: onDismiss,
  });
  const subjectOptions = [
    ...PHOTO_SUBJECTS.map((value) => ({ value, label: t(`common.photoSubjects.${value}`) })),
    { value: null, label: t('photos.details.noSubject') },
  ];

  return (
    <FormDialog form={form} title={t('photos.details.title')} onDismiss={onDismiss}>
      <TextField
        control={form.control}
        name="caption"
        icon="text-outline"
        label={t('photos.details.caption')}
      />
      <ChoiceField
        control={form.control}
        name="subject"
        label={t('photos.details.subject')}
        options={subjectOptions}
      />
    </FormDialog>
  );
}
