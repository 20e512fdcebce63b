/** Turns nested translations into `{ 'area.key': message }`. */
export function flattenMessages(messages, keyPrefix = '') {
  const entries = Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : Object.entries(flattenMessages(value, `${keyPrefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}
