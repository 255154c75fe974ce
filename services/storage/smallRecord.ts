import AsyncStorage from "@react-native-async-storage/async-storage";
import { asFields } from "../../utils/storage/checkedValues";

/** The fields stored under a key: none when it is missing or cannot be read. */
export async function loadFields(key: string) {
  try {
    return asFields(JSON.parse((await AsyncStorage.getItem(key)) ?? "{}"));
  } catch {
    return {};
  }
}

/** One write of a short value, which is atomic on both phones. */
export const saveFields = (key: string, fields: object) =>
  AsyncStorage.setItem(key, JSON.stringify({ format: 1, ...fields }));
