/** The part of AsyncStorage that holds settings and small flags. Every method returns a promise. */
export const KeyValueStore = [
  'getItem', // (key) → string, or null if unset
  'setItem', // (key, value)
];
