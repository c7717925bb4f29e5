import fs from 'node:fs';

/** Set by a test to simulate a full disk during a copy. */
export const mmkvFaults = { importedKeyLimit: Infinity };

/**
 * Stands in for MMKV, whose own Jest mock has no file. Like MMKV, it appends every change, so the
 * bytes of a deleted value stay in the file, also after `clearAll`.
 */
export function createMMKV({ id, path }) {
  const filePath = `${path}/${id}`;
  fs.mkdirSync(path, { recursive: true });
  fs.appendFileSync(filePath, '');
  const values = new Map();

  function applyChange([key, value]) {
    return value === null ? values.delete(key) : values.set(key, value);
  }

  function writeChange(key, value) {
    fs.appendFileSync(filePath, `${JSON.stringify([key, value])}\n`);
    applyChange([key, value]);
  }

  const lines = fs.readFileSync(filePath, 'utf8').split('\n').filter(Boolean);
  lines.forEach(line => applyChange(JSON.parse(line)));

  return {
    get length() {
      return values.size;
    },
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: writeChange,
    remove: key => writeChange(key, null),
    clearAll: () => [...values.keys()].forEach(key => writeChange(key, null)),
    importAllFrom(source) {
      const keys = source.getAllKeys().slice(0, mmkvFaults.importedKeyLimit);
      keys.forEach(key => writeChange(key, source.getString(key)));
    },
  };
}
