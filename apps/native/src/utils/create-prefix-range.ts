/** Returns the IndexedDB range of the string keys that start with `prefix`. */
export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
