// Stands in for AsyncStorage with the faults of both phones at once:
// - Android writes a large value but cannot read it back, and it fails every read that includes it.
// - iOS keeps short values in one manifest and long ones in files, and changes the files first.
//   So a batch is not atomic, and a value that shrinks or is removed loses its file early.
// - Android refuses a whole batch that would not fit in the store.
// - On iOS a failed write stays in memory, and reaches the disk with the next one that succeeds.

const MAX_INLINE_CHARACTERS = 1024;
const MAX_READABLE_BYTES = 750_000;
const IN_FILE = Symbol("in a file");

type Pair = readonly [key: string, value: string];

/**
 * - refused: the step has no effect.
 * - unflushed: the step shows in memory, but the manifest on disk is not rewritten.
 * - killed: the app dies during the step, and nothing more is written until `restart`.
 */
export const FAULTS = ["refused", "unflushed", "killed"] as const;
export type Fault = (typeof FAULTS)[number];

let manifest = new Map<string, string | typeof IN_FILE>();
let manifestOnDisk = new Map(manifest);
const files = new Map<string, string>();
let planned: { write: number; fault: Fault; count: number } | null = null;
let capacity = Infinity;
let isDead = false;
let writeCount = 0;
let keysRead: string[] = [];

function change(key: string, value: string | null) {
  if (value !== null && value.length > MAX_INLINE_CHARACTERS) {
    files.set(key, value);
    manifest.set(key, IN_FILE);
    return;
  }
  files.delete(key);
  if (value === null) manifest.delete(key);
  else manifest.set(key, value);
}

const sizeOf = (key: string, value: string | null) =>
  value === null ? 0 : key.length + value.length;

async function write(changes: readonly (readonly [string, string | null])[]) {
  await Promise.resolve();
  if (isDead) throw new Error("The app was killed");
  const growth = changes.reduce(
    (sum, [key, value]) => sum + sizeOf(key, value) - sizeOf(key, valueAt(key)),
    0,
  );
  if (
    growth > 0 &&
    capacity < Infinity &&
    phoneStore.size() + growth > capacity
  )
    throw new Error("database or disk is full");
  for (const [key, value] of changes) {
    const since = ++writeCount - (planned?.write ?? Infinity);
    const fault =
      planned && since >= 0 && since < planned.count ? planned.fault : null;
    if (fault !== "refused") change(key, value);
    if (fault === "killed") isDead = true;
    // iOS still records the entries before the one that it refused.
    if (fault === "refused") manifestOnDisk = new Map(manifest);
    if (fault) throw new Error("Failed to write value.");
  }
  manifestOnDisk = new Map(manifest);
}

function valueAt(key: string) {
  const entry = manifest.get(key);
  return (entry === IN_FILE ? files.get(key) : entry) ?? null;
}

async function read(key: string) {
  await Promise.resolve();
  keysRead.push(key);
  const value = valueAt(key);
  if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
    throw new Error("Row too big to fit into CursorWindow");
  }
  return value;
}

export const phoneStore = {
  /** Empties the store. `reinstallApp` also clears what the app remembers of it. */
  reset() {
    manifestOnDisk.clear();
    files.clear();
    capacity = Infinity;
    phoneStore.restart();
  },
  /** Keeps only what reached the disk. */
  restart() {
    manifest = new Map(manifestOnDisk);
    planned = null;
    isDead = false;
    writeCount = 0;
    keysRead = [];
  },
  /** Fails the nth write from now, counting from 1, and `count` - 1 after it. Each key of a batch is one write. */
  failWrite(nth: number, fault: Fault = "refused", count = 1) {
    planned = { write: writeCount + nth, fault, count };
  },
  /** Fills the store, but for this many characters. It stays so after a restart. */
  leaveRoom(characters: number) {
    capacity = phoneStore.size() + characters;
  },
  size: (): number =>
    [...manifest.keys()].reduce(
      (sum, key) => sum + sizeOf(key, valueAt(key)),
      0,
    ),
  seed(entries: Iterable<Pair>) {
    for (const [key, value] of entries) change(key, value);
    manifestOnDisk = new Map(manifest);
  },
  contents: (): Record<string, string | null> =>
    Object.fromEntries([...manifest.keys()].map((key) => [key, valueAt(key)])),
  /** Both count from the last restart. */
  writeCount: () => writeCount,
  keysRead: () => [...keysRead],
};

export default {
  getItem: read,
  multiGet: (keys: readonly string[]) =>
    Promise.all(keys.map(async (key) => [key, await read(key)] as const)),
  getAllKeys: async () => [...manifest.keys()],
  setItem: (key: string, value: string) => write([[key, value]]),
  multiSet: (pairs: readonly Pair[]) => write(pairs),
  removeItem: (key: string) => write([[key, null]]),
  multiRemove: (keys: readonly string[]) =>
    write(keys.map((key) => [key, null])),
};
