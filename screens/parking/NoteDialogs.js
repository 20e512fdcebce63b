import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/editor/FormDialog';
import { useRecordForm } from '../../components/editor/useRecordForm';
import { TextField } from '../../components/fields/TextField';
import { useFormatters } from '../../context/SettingsContext';
import { getTimestamp } from '../../domain/dates';
import { hasCoordinates } from '../../domain/parking/parkingSpot';
import { useReplaceSpot, useSaveSpotNote } from '../../services/parking.service';

function NoteDialog({ note, isRequired, saveValues, onSaved, ...dialogProps }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    record: { note },
    defineRules: (rule) => ({ note: rule.longText({ isRequired }) }),
    saveValues,
    onSaved,
  });
  return (
    <FormDialog form={form} {...dialogProps}>
      <TextField
        control={form.control}
        name="note"
        label={t('parking.note.label')}
        placeholder={t('parking.note.placeholder')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

/** Saves a note as a spot of its own, without a pin. */
export function NewSpotDialog({ bikeId, hasPreviousSpot, onSaved, onDismiss }) {
  const { t } = useTranslation();
  const replaceSpot = useReplaceSpot();
  const [startedAt] = useState(getTimestamp);
  return (
    <NoteDialog
      title={t('parking.note.newTitle')}
      message={hasPreviousSpot ? t('parking.note.replacesSpot') : undefined}
      isRequired
      saveValues={(fields) => replaceSpot.mutateAsync({ bikeId, fields, startedAt })}
      onSaved={onSaved}
      onDismiss={onDismiss}
    />
  );
}

export function EditNoteDialog({ spot, onDismiss }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const saveSpotNote = useSaveSpotNote();
  return (
    <NoteDialog
      title={t('parking.note.editTitle')}
      message={t('parking.note.belongsToSpot', { savedAt: formatDateTime(spot.savedAt) })}
      note={spot.note}
      isRequired={!hasCoordinates(spot)}
      saveValues={({ note }) => saveSpotNote.mutateAsync({ bikeId: spot.bikeId, note })}
      onSaved={onDismiss}
      onDismiss={onDismiss}
    />
  );
}
