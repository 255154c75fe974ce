function createStorage(): Storage {
  const values = new Map<string, string>();
  return {
    get length() {
      return values.size;
    },
    key: (index) => [...values.keys()][index] ?? null,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, String(value)),
    removeItem: (key) => void values.delete(key),
    clear: () => values.clear(),
  };
}

/** In a browser's sandbox, storage and cookies throw. The provider's script gets ones that keep nothing past the page's life. */
export function replaceStorage() {
  for (const name of ["localStorage", "sessionStorage"])
    Object.defineProperty(window, name, { value: createStorage() });
  Object.defineProperty(document, "cookie", { get: () => "", set() {} });
}
