import { MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH, mergeTexts } from '@shared/notes';
import { countCharacters, sanitizeText } from '@/utils/text';

type Note = string | null;

export function joinNotes(notes: Note[]): Note {
  return notes.reduce(mergeTexts, null);
}

/** Replaces `originalNotes` with `text`, and keeps the stored notes that the form never showed. */
export function mergeNoteEdit(originalNotes: Note[], storedNotes: Note[], text: string): Note {
  const unseenNotes = storedNotes.filter((note) => !originalNotes.includes(note));
  return joinNotes([...unseenNotes, sanitizeText(text) || null]);
}

/** A note that a merge made longer than the entry limit stays editable. */
export function getNoteLimit(initialText: string): number {
  return countCharacters(initialText) > MAX_NOTE_LENGTH ? MAX_MERGED_NOTE_LENGTH : MAX_NOTE_LENGTH;
}

export function validateNote(text: string, initialText: string): string | undefined {
  const limit = getNoteLimit(initialText);
  const excessLength = countCharacters(text) - limit;
  if (excessLength <= 0) return undefined;
  return `A note can have up to ${limit} characters. Remove ${excessLength}.`;
}
