import AsyncStorage from "@react-native-async-storage/async-storage";

/** On phones, multiGet compares each key with all before it, so a long list is read in batches. */
const BATCH_SIZE = 200;

/** What the stored text of a value is taken to be when the phone cannot read it. No decoder accepts it. */
const UNREADABLE = "";

async function readBatch(
  keys: string[],
): Promise<readonly (readonly [string, string | null])[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    // One bad value fails its whole batch, and must not hide the others.
    const pairs: (readonly [string, string | null])[] = [];
    for (const key of keys) {
      pairs.push([
        key,
        await AsyncStorage.getItem(key).catch(() => UNREADABLE),
      ]);
    }
    return pairs;
  }
}

/** The value of each of these keys that exists. */
export async function readValues(keys: string[]) {
  const values = new Map<string, string>();
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const pairs = await readBatch(keys.slice(start, start + BATCH_SIZE));
    for (const [key, value] of pairs) {
      if (typeof value === "string") values.set(key, value);
    }
  }
  return values;
}
