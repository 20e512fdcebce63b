import { escapeHtml } from '../../escapeHtml';

/** Marks `html` as safe to insert. Never pass it text that a user can influence. */
export const trustHtml = (html) => ({ html });

function serializeValue(value) {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.html ?? escapeHtml(String(value));
}

/** A template tag that escapes every value but its own results, and skips null and false. */
export const markup = (literals, ...values) =>
  trustHtml(
    literals.reduce((html, literal, index) => html + serializeValue(values[index - 1]) + literal),
  );
