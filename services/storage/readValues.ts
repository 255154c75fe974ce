import AsyncStorage from "@react-native-async-storage/async-storage";

/** On phones, multiGet compares each key with all before it, so a long list is read in batches. */
const BATCH_SIZE = 200;

/** Stands for a value that the phone cannot read: it exists, and no decoder accepts it. */
const UNREADABLE = "";

type Pairs = readonly (readonly [key: string, value: string | null])[];

const readAlone = (key: string): Promise<Pairs> =>
  AsyncStorage.multiGet([key]).catch(() => [[key, UNREADABLE]]);

async function readBatch(keys: string[]): Promise<Pairs> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    // One bad value fails its whole batch, and calls made together are merged into one batch.
    const pairs = [];
    for (const key of keys) pairs.push(...(await readAlone(key)));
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

export const readValue = async (key: string) =>
  (await readValues([key])).get(key);
