import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/controls/DeleteRow';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { EditorScreen } from '../../components/editor/EditorScreen';
import { useEditor } from '../../components/editor/useEditor';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { listNoteFields } from '../../domain/notes/noteFields';
import {
  checkNoteValues,
  defineNoteRules,
  toFormRecord,
  toNoteContent,
} from '../../domain/notes/noteForm';
import { useDeleteNote, useNote, useSaveNote } from '../../services/notes.service';
import { NoteField } from './NoteField';

function NoteEditor({ note }) {
  const { t } = useTranslation();
  const saveNote = useSaveNote();
  const deleteNote = useDeleteNote();
  // Read once, like the form's rules: saving can change the fields' keys and types.
  const [fields] = useState(() => listNoteFields(note, t));
  const editor = useEditor({
    record: toFormRecord(fields),
    defineRules: (rule) => defineNoteRules(fields, rule),
    checkValues: (values, context) => checkNoteValues(fields, values, context),
    saveValues: (values) => saveNote.mutateAsync({ ...note, ...toNoteContent(fields, values) }),
  });

  return (
    <EditorScreen editor={editor} title={t(`notes.kinds.${note.kind}`)}>
      {fields.map((field) => (
        <NoteField key={field.key} control={editor.control} field={field} />
      ))}
      {Boolean(note.id) && (
        <MenuGroup>
          <DeleteRow
            label={t('notes.delete.label')}
            title={t('notes.delete.title')}
            message={t('notes.delete.message')}
            onDelete={() => editor.closeAfter(deleteNote.mutateAsync(note.id))}
          />
        </MenuGroup>
      )}
    </EditorScreen>
  );
}

/** Params: `noteId` to edit a note, or the `bikeId` and `kind` of a new one. */
export function NoteEditorScreen({ route }) {
  const { bikeId, noteId, kind = 'insurance' } = route.params;
  const { t } = useTranslation();
  const note = useNote(noteId);
  if (noteId && !note) return <LoadingScreen title={t('bike.sections.Notes')} />;
  return <NoteEditor note={note ?? { bikeId, kind, fields: {}, validUntil: null }} />;
}
