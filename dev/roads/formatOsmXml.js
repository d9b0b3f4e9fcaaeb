function formatCoordinates({ lat, lng }) {
  return `lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"`;
}

/** Formats `[{ points, tags }]` as OpenStreetMap XML. Equal points share a node. Tag values are not escaped. */
export function formatOsmXml(ways) {
  const uniqueCoordinates = [...new Set(ways.flatMap((way) => way.points.map(formatCoordinates)))];
  const nodeIds = new Map(uniqueCoordinates.map((coordinates, index) => [coordinates, index + 1]));

  const nodeElements = [...nodeIds].map(([coordinates, nodeId]) => `<node id="${nodeId}" ${coordinates}/>`);
  const wayElements = ways.map(({ points, tags }, index) => {
    const nodeReferences = points.map((point) => `<nd ref="${nodeIds.get(formatCoordinates(point))}"/>`);
    const tagElements = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${index + 1}">${nodeReferences.join("")}${tagElements.join("")}</way>`;
  });
  return ['<?xml version="1.0"?>', '<osm version="0.6">', ...nodeElements, ...wayElements, "</osm>"].join("\n");
}
