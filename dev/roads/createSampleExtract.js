import { calculateDistanceMeters, interpolatePoint } from "@kawo/domain";
import { formatOsmXml } from "./formatOsmXml.js";
import { generateSideStreets } from "./generateSideStreets.js";
import { BRIDGES, DISTRICTS, JUNCTIONS, MAIN_ROADS } from "./sampleNetwork.js";

function createSegment(start, end, tags) {
  return { start, end, tags, intersections: [] };
}

function splitIntoSegments([name, highway, junctionNames], extraTags = {}) {
  const points = junctionNames.map((junctionName) => JUNCTIONS[junctionName]).map(([lat, lng]) => ({ lat, lng }));
  return points.slice(1).map((end, index) => createSegment(points[index], end, { name, highway, ...extraTags }));
}

/** Returns a value proportional to the distance of `point` from the segment's line, negative on its right. */
function calculateSignedOffset({ start, end }, point) {
  return (end.lng - start.lng) * (point.lat - start.lat) - (end.lat - start.lat) * (point.lng - start.lng);
}

function crossesLine(segment, line) {
  return calculateSignedOffset(line, segment.start) * calculateSignedOffset(line, segment.end) < 0;
}

function findIntersection(first, second) {
  if (!crossesLine(first, second) || !crossesLine(second, first)) return null;
  const startOffset = calculateSignedOffset(second, first.start);
  const endOffset = calculateSignedOffset(second, first.end);
  return interpolatePoint(first.start, first.end, startOffset / (startOffset - endOffset));
}

function convertToWay({ start, end, tags, intersections }) {
  const sortedIntersections = intersections.toSorted(
    (a, b) => calculateDistanceMeters(start, a) - calculateDistanceMeters(start, b),
  );
  return { points: [start, ...sortedIntersections, end], tags };
}

/** Returns the sample network as OpenStreetMap XML. */
export function createSampleExtract() {
  const mainSegments = MAIN_ROADS.flatMap((road) => splitIntoSegments(road));
  const bridgeSegments = BRIDGES.flatMap((bridge) => splitIntoSegments(bridge, { bridge: "yes" }));
  const sideSegments = DISTRICTS.flatMap(generateSideStreets).map(([start, end]) =>
    createSegment(start, end, { highway: "residential" }),
  );

  // Two ways connect only where they share a node.
  for (const mainSegment of mainSegments) {
    for (const sideSegment of sideSegments) {
      const intersection = findIntersection(mainSegment, sideSegment);
      if (!intersection) continue;
      mainSegment.intersections.push(intersection);
      sideSegment.intersections.push(intersection);
    }
  }
  return formatOsmXml([...mainSegments, ...bridgeSegments, ...sideSegments].map(convertToWay));
}
