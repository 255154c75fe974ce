import AsyncStorage from "@react-native-async-storage/async-storage";
import { TOWER_CACHE_KEY } from "../../utils/storage/storedKeys";
import { surveyStore } from "./catalogue";

/** If a write fails, frees orphaned parts and the tower cache, and tries once more. Phones name no portable "full" error. */
export async function makingRoom(write: () => Promise<void>) {
  try {
    await write();
  } catch {
    await surveyStore();
    await AsyncStorage.removeItem(TOWER_CACHE_KEY).catch(() => {});
    await write();
  }
}
