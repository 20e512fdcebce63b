import AsyncStorage from '@react-native-async-storage/async-storage';

/** Prefixes each key with `namespace`, so that a sample garage has settings of its own. */
export const createBrowserKeyValueStore = (namespace) => ({
  getItem: (key) => AsyncStorage.getItem(`${namespace}/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`${namespace}/${key}`, value),
});
