const TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s?m\.?|uhr|h)?$/i;
const INVALID_TIME = { error: 'invalidTime' };

function convertToDayHour(hour, meridiem) {
  if (!meridiem) return hour;
  if (hour < 1 || hour > 12) return NaN;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Reads "14:30", "14.30", "1430", "14 Uhr" or "2:30 pm". Returns `{ value: 'HH:mm' }` or `{ error }`. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return INVALID_TIME;
  const [, hourText, minuteText = '00', meridiem] = match;
  const hour = convertToDayHour(Number(hourText), meridiem);
  const isValid = hour < 24 && Number(minuteText) < 60;
  return isValid ? { value: `${String(hour).padStart(2, '0')}:${minuteText}` } : INVALID_TIME;
}
