const TOWN_VALUES = ["city", "town"];
const AREA_VALUES = ["suburb", "quarter", "neighbourhood", "village", "hamlet", "locality"];
const STREET_VALUES = [
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "living_street",
  "service",
  "pedestrian",
  "track",
  "road",
];
const LANDMARK_KEYS = ["amenity", "shop", "tourism", "leisure", "office", "healthcare", "historic", "building"];
const LANDMARK_VALUES_BY_KEY = {
  aeroway: ["aerodrome", "terminal"],
  highway: ["bus_stop"],
  landuse: ["residential", "commercial", "retail", "industrial"],
  railway: ["station"],
};
const ALIAS_KEYS = ["alt_name", "short_name", "old_name", "loc_name", "official_name", "name:en"];

/** Returns `{ kind, name, aliases }` for the tags of a named town, area, street or landmark, and otherwise null. */
export function parsePlaceTags(tags) {
  const name = tags?.name?.trim();
  const kind = name && getPlaceKind(tags);
  if (!kind) return null;
  const aliases = ALIAS_KEYS.flatMap((key) => tags[key]?.split(";") ?? []).map((alias) => alias.trim());
  return { kind, name, aliases: aliases.filter((alias) => alias !== name) };
}

function getPlaceKind(tags) {
  if (TOWN_VALUES.includes(tags.place)) return "town";
  if (AREA_VALUES.includes(tags.place)) return "area";
  if (STREET_VALUES.includes(tags.highway)) return "street";
  const isLandmark =
    LANDMARK_KEYS.some((key) => key in tags) ||
    Object.entries(LANDMARK_VALUES_BY_KEY).some(([key, values]) => values.includes(tags[key]));
  return isLandmark ? "landmark" : null;
}
