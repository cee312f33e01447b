type Faults = {
  /** Reads of matching keys reject. */
  failReads?: RegExp;
  /** Writes of matching keys reject. */
  failWrites?: RegExp;
  /** As on Android, a larger row is written but cannot be read back. */
  maxRowBytes?: number;
  /** A write that would pass this total rejects. */
  maxTotalBytes?: number;
};

const rows = new Map<string, string>();
let faults: Faults = {};
let held: undefined | { keys: RegExp; released: Promise<void> };

const bytesOf = (values: Iterable<string>) =>
  [...values].reduce((sum, value) => sum + Buffer.byteLength(value), 0);

export const fakeStorage = {
  /** Cuts matching rows short, as a torn write would. */
  corrupt(keys = /./) {
    rows.forEach((value, key) => {
      if (keys.test(key)) {
        rows.set(key, value.slice(0, value.length / 2));
      }
    });
  },
  /** Reads of matching keys wait until the returned function is called. */
  holdReads(keys = /./) {
    let release;
    held = { keys, released: new Promise((resolve) => (release = resolve)) };
    return () => {
      held = undefined;
      release();
    };
  },
  reset() {
    rows.clear();
    faults = {};
    held = undefined;
  },
  rows,
  setFaults(next: Faults) {
    faults = next;
  },
};

async function getItem(key: string) {
  if (held?.keys.test(key)) {
    await held.released;
  }
  const value = rows.get(key) ?? null;
  if (faults.failReads?.test(key)) {
    throw new Error('disk I/O error');
  }
  if (faults.maxRowBytes && bytesOf([value ?? '']) > faults.maxRowBytes) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

async function setMany(entries: Record<string, string>) {
  const written = Object.entries(entries);
  const isFull =
    faults.maxTotalBytes &&
    bytesOf(new Map([...rows, ...written]).values()) > faults.maxTotalBytes;
  if (isFull || written.some(([key]) => faults.failWrites?.test(key))) {
    throw new Error('database or disk is full');
  }
  written.forEach(([key, value]) => rows.set(key, value));
}

export default {
  clear: async () => rows.clear(),
  getAllKeys: async () => [...rows.keys()],
  getItem,
  getMany: async (keys: string[]) =>
    Object.fromEntries(
      await Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    ),
  removeItem: async (key: string) => void rows.delete(key),
  removeMany: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
  setItem: (key: string, value: string) => setMany({ [key]: value }),
  setMany,
};
