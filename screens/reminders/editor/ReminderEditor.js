import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../../components/controls/DeleteRow';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditor } from '../../../components/editor/useEditor';
import { checkReminderValues, defineReminderRules } from '../../../domain/reminders/reminderForm';
import { useDeleteReminder, useSaveReminder } from '../../../services/reminders.service';
import { NotificationFields } from './NotificationFields';
import { CompletionNotice, ReminderActions } from './ReminderActions';
import { DueFields, RepeatFields, SubjectFields } from './ReminderFieldGroups';

/** A new `reminder` has no id yet. `bikes` are those that it can belong to. */
export function ReminderEditor({ title, reminder, bikes }) {
  const { t } = useTranslation();
  const saveReminder = useSaveReminder();
  const deleteReminder = useDeleteReminder();
  const editor = useEditor({
    record: reminder,
    defineRules: defineReminderRules,
    checkValues: checkReminderValues,
    saveValues: (values) => saveReminder.mutateAsync({ reminderId: reminder.id, values }),
  });
  const { control } = editor;
  const bikeId = useWatch({ control, name: 'bikeId' });
  const bike = bikes.find(({ id }) => id === bikeId);
  const isStored = Boolean(reminder.id);
  const isOpen = reminder.state === 'open';
  const getFieldProps = (name) => ({ control, name, label: t(`reminders.fields.${name}`) });

  return (
    <EditorScreen editor={editor} title={title}>
      {isStored && isOpen && <ReminderActions editor={editor} reminder={reminder} bike={bike} />}
      {!isOpen && <CompletionNotice reminder={reminder} />}
      <SubjectFields getFieldProps={getFieldProps} bikes={bikes} />
      <DueFields getFieldProps={getFieldProps} bike={bike} />
      <RepeatFields getFieldProps={getFieldProps} editor={editor} />
      {isOpen && (
        <NotificationFields
          getFieldProps={getFieldProps}
          editor={editor}
          reminder={reminder}
          bike={bike}
        />
      )}
      {isStored && (
        <MenuGroup>
          <DeleteRow
            label={t('reminders.delete.label')}
            title={t('reminders.delete.title', { title: reminder.title })}
            message={t('reminders.delete.message')}
            onDelete={() => editor.closeAfter(deleteReminder.mutateAsync(reminder.id))}
          />
        </MenuGroup>
      )}
    </EditorScreen>
  );
}
