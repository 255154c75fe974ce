import AsyncStorage from "@react-native-async-storage/async-storage";
import { TOWER_CACHE_KEY } from "../../utils/storage/storedKeys";
import { readCache, type Lookup } from "../../utils/towers/towerCache";

// The cache can be fetched again, so neither a failed read nor a failed write is the user's problem.

export const loadTowerCache = async (): Promise<Lookup[]> =>
  readCache(await AsyncStorage.getItem(TOWER_CACHE_KEY).catch(() => null));

export const saveTowerCache = (cache: Lookup[]) =>
  AsyncStorage.setItem(TOWER_CACHE_KEY, JSON.stringify(cache)).catch(() => {});
