/** AsyncStorage on Android cannot read a value larger than about 2 MB. */
export const MAX_STORED_VALUE_BYTES = 1_500_000;

const sizeCache = new WeakMap<object, number>();

/** Returns the UTF-8 size of immutable `value` in storage. redux-persist encodes it as JSON twice. */
export function getStoredByteCount(value: object): number {
  const byteCount =
    sizeCache.get(value) ?? new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
  sizeCache.set(value, byteCount);
  return byteCount;
}
