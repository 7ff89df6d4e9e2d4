/** An in-memory `preferenceStorage`. */

export function createFakePreferenceStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => {
      items.set(key, text);
    },
  };
}
