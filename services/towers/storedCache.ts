import AsyncStorage from "@react-native-async-storage/async-storage";
import { readCache, type Lookup } from "../../utils/towers/towerCache";

const KEY = "towerCache";

// The cache can be fetched again, so neither a failed read nor a failed write is the user's problem.

export const loadTowerCache = async (): Promise<Lookup[]> =>
  readCache(await AsyncStorage.getItem(KEY).catch(() => null));

export const saveTowerCache = (cache: Lookup[]) =>
  AsyncStorage.setItem(KEY, JSON.stringify(cache)).catch(() => {});
