// Settings and small flags, each stored as JSON under one key.

/** Returns null if `key` is unset or its value no longer matches `schema`. */
export async function readPreference(keyValueStore, key, schema) {
  return schema.safeParse(JSON.parse(await keyValueStore.getItem(key))).data ?? null;
}

export const writePreference = (keyValueStore, key, value) =>
  keyValueStore.setItem(key, JSON.stringify(value));
