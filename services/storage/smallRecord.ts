import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import {
  fieldsSchema,
  FORMAT,
  knownFormat,
  migrate,
} from "../../utils/storage/migrate";
import { readValue } from "./readValues";

const stored = v.fallback(v.pipe(v.string(), v.parseJson(), fieldsSchema), {});

/** The fields stored under a key: none when it is missing or cannot be read. */
export async function loadFields(key: string) {
  const { format, ...fields } = v.parse(stored, await readValue(key));
  // A newer version's fields are still worth trying, one by one.
  return v.is(knownFormat, format) ? migrate(format, fields) : fields;
}

/** One write of a short value, which is atomic on both phones. */
export const saveFields = (key: string, fields: object) =>
  AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, ...fields }));
