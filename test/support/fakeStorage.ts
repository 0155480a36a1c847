const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEYS_PER_CALL = 999;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `Too many SQL variables: maximum ${MAX_KEYS_PER_CALL}, received ${keys.length}`,
    );
  }
}

function checkValueSize(value) {
  const byteCount = Buffer.byteLength(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`Row too large: maximum ${MAX_VALUE_BYTES} bytes, received ${byteCount}`);
  }
}

/** A KeyValueStorage with Android's limits on row size and batch length. */
export function createFakeStorage(initialValues = {}) {
  const values = {...initialValues};
  return {
    values,
    getAllKeys: jest.fn(async () => Object.keys(values)),
    getMany: jest.fn(async keys => {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    }),
    setMany: jest.fn(async newValues => {
      checkKeyCount(Object.keys(newValues));
      Object.values(newValues).forEach(checkValueSize);
      Object.assign(values, newValues);
    }),
  };
}
