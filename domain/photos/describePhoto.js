import { joinParts } from '../text';

/** Returns `{ title, detail }`. `title` is null for a photo without a caption or subject. */
export function describePhoto({ caption, subject, takenAt }, { t, formatters }) {
  const subjectLabel = subject && t(`common.photoSubjects.${subject}`);
  return {
    title: caption || subjectLabel,
    detail: joinParts([caption && subjectLabel, formatters.formatDate(takenAt)]),
  };
}
