import { memoizeByIdentity } from '../domain/collections';
import { NOTE_KINDS } from '../domain/schemas/note';
import { createId, useBikeRecords, useRecord, useTransaction } from './records.service';

const sortNotesByKind = memoizeByIdentity((notes) =>
  NOTE_KINDS.flatMap((kind) => notes.filter((note) => note.kind === kind)),
);

export function useBikeNotes(bikeId) {
  const notes = useBikeRecords('notes', bikeId);
  return notes && sortNotesByKind(notes);
}

export const useNote = (noteId) => useRecord('notes', noteId);

/** Takes a whole note. One without an id is new. */
export const useSaveNote = () =>
  useTransaction((transaction, note) => transaction.put('notes', { id: createId(), ...note }));

export const useDeleteNote = () =>
  useTransaction((transaction, noteId) => transaction.remove('notes', noteId));
