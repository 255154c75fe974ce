import * as v from "valibot";
import type { Bounds } from "../../types/geo";
import { legible } from "../../types/legible";
import { latLon } from "../../types/overlays";
import type { PublicTower } from "../../types/towers";
import { clipText } from "../clipText";
import { MAX_TOWERS } from "./towerCache";

export const SERVER_TIMEOUT_S = 25;

const MOBILE = "communication:mobile_phone";
const RADIOS = ["GSM", "UMTS", "LTE", "NR", "5G"];
const MAX_OPERATOR_LENGTH = 60;

/** Overpass itself reads a west greater than east as crossing the antimeridian. */
export const towerQuery = ({ south, west, north, east }: Bounds) =>
  `[out:json][timeout:${SERVER_TIMEOUT_S}][bbox:${south},${west},${north},${east}];` +
  `(nwr["${MOBILE}"]["${MOBILE}"!="no"];nwr["tower:type"="communication"]["${MOBILE}"!="no"];);` +
  `out center ${MAX_TOWERS};`;

const reply = v.object({
  elements: v.array(v.unknown()),
  remark: v.optional(v.string(), ""),
});

const element = v.looseObject({
  type: v.picklist(["node", "way", "relation"]),
  id: v.number(),
  tags: v.optional(v.record(v.string(), v.string()), {}),
});

const listIn = (tag = "") =>
  tag
    .split(";")
    .map((item) => item.trim())
    .filter(Boolean);

function towerOf(value: unknown, fetchedAt: string): PublicTower[] {
  if (!v.is(element, value)) return [];
  const position = value.type === "node" ? value : value.center;
  if (!v.is(latLon, position)) return [];
  const operator = legible(listIn(value.tags?.operator).join(", "));
  const radios = listIn(value.tags?.[MOBILE]?.toUpperCase());
  return [
    {
      // Ids are unique only within a type.
      id: `${value.type}/${value.id}`,
      lat: position.lat,
      lon: position.lon,
      operator: clipText(operator, MAX_OPERATOR_LENGTH) || null,
      radio:
        RADIOS.filter((radio) => radios.includes(radio)).join(", ") || null,
      source: "OpenStreetMap",
      fetchedAt,
    },
  ];
}

/** Throws on anything but a finished answer: a query that timed out still comes with HTTP 200. */
export function readTowerReply(
  body: unknown,
  fetchedAt: string,
): PublicTower[] {
  const { elements, remark } = v.parse(reply, body);
  if (remark.startsWith("runtime error")) throw new Error(remark);
  return elements
    .flatMap((each) => towerOf(each, fetchedAt))
    .slice(0, MAX_TOWERS);
}
