import { NoteEditorScreen } from './NoteEditorScreen';
import { NotesScreen } from './NotesScreen';

export const noteRoutes = { Notes: NotesScreen, NoteEditor: NoteEditorScreen };
