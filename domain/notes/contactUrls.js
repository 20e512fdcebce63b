// E.164 allows 15 digits, which an international call prefix can precede.
const DIALABLE_NUMBER = /^\+?\d{3,17}$/;

/** Returns the tel: URL of the first number in `text`, or null if it has none that can be dialled. */
export function buildPhoneUrl(text) {
  const numberText = text
    // Remarks such as "(24/7)" are not dialled, nor is the trunk prefix in "+49 (0)89".
    .replace(/\([^)]*[^\d\s+)][^)]*\)|\b24\/7\b/g, ',')
    .replace(/(\d\s*)\(0\)/, '$1')
    .match(/(\+\s*)?\d{3,}(?:[\s()./–‑-]+\d+\b)*|(\+\s*)?\d+(?:[\s()./–‑-]+\d+\b)+/)?.[0];
  const digits = numberText?.replace(/[^\d+]/g, '') ?? '';
  return DIALABLE_NUMBER.test(digits) ? `tel:${digits}` : null;
}

/** Returns the mailto: URL of `text`, or null unless it is one address. */
export function buildEmailUrl(text) {
  const match = /^([^\s@]+)@([^\s@]+)$/.exec(text.trim());
  return match && `mailto:${encodeURIComponent(match[1])}@${encodeURIComponent(match[2])}`;
}
