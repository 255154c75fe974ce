import Constants from "expo-constants";
import { Platform } from "react-native";
import { buildSettings } from "../buildSettings";
import { createOverpassClient } from "./overpassClient";

const userAgent =
  Platform.OS === "web"
    ? undefined
    : `CellSiteAzimuth/${Constants.expoConfig?.version}`;

/** Null when the build names no server. */
export const towerSource = buildSettings.towersUrl
  ? createOverpassClient({ url: buildSettings.towersUrl, userAgent })
  : null;
