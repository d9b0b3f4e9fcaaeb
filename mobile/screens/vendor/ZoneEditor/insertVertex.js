import { calculateDistanceMeters, findZoneShapeError, MIN_ZONE_VERTEX_COUNT } from "@kawo/domain";

// Validating a shape is quadratic in its vertex count, so only the nearest edges are tried.
const MAX_CANDIDATE_COUNT = 4;

function calculateDetourMeters(start, end, point) {
  return (
    calculateDistanceMeters(start, point) + calculateDistanceMeters(point, end) - calculateDistanceMeters(start, end)
  );
}

/** Returns `vertices` with `point` on the edge that it lengthens least, preferring an edge that leaves a valid zone. */
export function insertVertex(vertices, point, vendorPoint) {
  if (vertices.length < MIN_ZONE_VERTEX_COUNT) return [...vertices, point];

  const candidates = vertices
    .map((vertex, index) => ({
      insertionIndex: index + 1,
      detourMeters: calculateDetourMeters(vertex, vertices[(index + 1) % vertices.length], point),
    }))
    .sort((a, b) => a.detourMeters - b.detourMeters)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ insertionIndex }) => [...vertices.slice(0, insertionIndex), point, ...vertices.slice(insertionIndex)]);
  return candidates.find((candidate) => findZoneShapeError(candidate, vendorPoint) === null) ?? candidates[0];
}
