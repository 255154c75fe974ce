import type { Draft } from "../../types/draft";
import { BLANK_SECTOR, type Site } from "../../types/project";
import type { Settings } from "../../types/settings";

export const newDraft = ({
  defaultLayer,
  defaultLineLengthM,
}: Pick<Settings, "defaultLayer" | "defaultLineLengthM">): Draft => ({
  name: "",
  centre: null,
  notes: "",
  mapLayer: defaultLayer,
  showPublicTowers: true,
  lineLengthM: defaultLineLengthM,
  sectors: { S1: BLANK_SECTOR, S2: BLANK_SECTOR, S3: BLANK_SECTOR },
  markers: [],
  footprints: [],
  outline: [],
  invalid: {},
});

export const draftFrom = (site: Site): Draft => ({
  ...site,
  outline: [],
  invalid: {},
});
