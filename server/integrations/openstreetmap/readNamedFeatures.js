import { createNodeIndex } from "./createNodeIndex.js";
import { parsePlaceTags } from "./parsePlaceTags.js";
import { readElements } from "./readElements.js";

/**
 * Yields `{ kind, name, aliases, points }` for each named town, area, street and landmark of an .osm.pbf extract.
 * It reads the file twice so that it keeps coordinates only for the nodes of named ways.
 */
export async function* readNamedFeatures(extractPath) {
  const nodeFeatures = [];
  const ways = [];
  await readElements(extractPath, ({ type, tags, lat, lon, refs }) => {
    const place = parsePlaceTags(tags);
    if (place && type === "node") nodeFeatures.push({ ...place, points: [{ lat, lng: lon }] });
    if (place && type === "way") ways.push({ place, nodeIds: refs });
  });

  const nodeIndex = createNodeIndex(ways.flatMap((way) => way.nodeIds));
  await readElements(extractPath, (element) => {
    if (element.type === "node") nodeIndex.addNode(element);
  });

  yield* nodeFeatures;
  for (const { place, nodeIds } of ways) {
    const points = nodeIndex.getPoints(nodeIds);
    if (points.length > 0) yield { ...place, points };
  }
}
