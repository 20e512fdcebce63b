// E.164 allows 15 digits, which an international call prefix can precede.
const DIALABLE_NUMBER = /^\+?\d{3,17}$/;

// Figures beside a number that are not dialled.
const REMARK_PATTERNS = [
  // "(8-18)" and "24/7"
  /\([^)]*[^\d\s+)][^)]*\)|\b24\/7\b/g,
  // "8-18 Uhr", "8 bis 18h" and "9 am to 5.30 pm"
  /(^|\s)\d\d?([:.]\d\d)?\s*(am\s*)?([–-]|bis|to)\s*\d\d?([:.]\d\d)?\s*(uhr|h|[ap]m)\b/gi,
  // "8.00-18.00" and "8:00"
  /(^|\s)\d\d?[:.]\d\d\s*[–-]\s*\d\d?[:.]\d\d\b|\b\d\d?:\d\d\b/g,
  // "24 hours", "14 ct/min" and "0,20 €"
  /(^|\s)\d\d?([.,]\d\d)?\s*((uhr|h|hours|hrs|std|stunden|ct|cent|euro?)\b|€)/gi,
];

const removeRemarks = (text) =>
  REMARK_PATTERNS.reduce((remainingText, pattern) => remainingText.replace(pattern, ','), text);

/** Returns the tel: URL of the first number in `text`, or null if it has none that can be dialled. */
export function buildPhoneUrl(text) {
  const numberText = removeRemarks(text)
    // The trunk prefix in "+49 (0)89" is not dialled.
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
