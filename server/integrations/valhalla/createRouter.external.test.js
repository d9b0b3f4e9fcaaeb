import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createPolygon, findServingZone, findZoneShapeError } from "@kawo/domain";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { getExternalDataPath } from "../../test/getExternalDataPath.js";
import { createRouter } from "./createRouter.js";
import { buildRoadTiles } from "./roadTiles.js";

const POINTS = {
  ajah: { lat: 6.4698, lng: 3.5852 },
  apapa: { lat: 6.4489, lng: 3.359 },
  gwarinpa: { lat: 9.109, lng: 7.404 },
  ikeja: { lat: 6.6018, lng: 3.3515 },
  ikorodu: { lat: 6.6194, lng: 3.5105 },
  lagoon: { lat: 6.52, lng: 3.5 },
  lagoonNearYaba: { lat: 6.5, lng: 3.42 },
  lekki: { lat: 6.4478, lng: 3.4723 },
  marina: { lat: 6.451, lng: 3.388 },
  surulere: { lat: 6.5, lng: 3.358 },
  victoriaIsland: { lat: 6.4281, lng: 3.4219 },
  wuse: { lat: 9.079, lng: 7.47 },
  yaba: { lat: 6.507, lng: 3.378 },
};

let temporaryDirectory;

async function createRouterFromExtract(fileName) {
  const tilesDirectory = path.join(temporaryDirectory, fileName);
  const extractPath = getExternalDataPath(`roads/${fileName}`);
  await buildRoadTiles({ extractPath, tilesDirectory });
  return createRouter({ tilesDirectory });
}

function calculateRelativeError(actual, expected) {
  return Math.abs(actual - expected) / expected;
}

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), "kawo-tiles-"));
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

describe("Lagos", () => {
  let router;

  beforeAll(async () => {
    router = await createRouterFromExtract("lagos.osm.pbf");
  });

  test.each([
    ["yaba", "lekki", 17_200],
    ["apapa", "marina", 10_000],
    ["ikorodu", "ajah", 59_500],
  ])("routes %s to %s within 15 percent of %d m", async (originName, destinationName, expectedMeters) => {
    const route = await router.getRoute(POINTS[originName], POINTS[destinationName]);

    expect(calculateRelativeError(route.distanceMeters, expectedMeters)).toBeLessThan(0.15);
  });

  test("estimates about 43 minutes from Ikeja to Victoria Island", async () => {
    const route = await router.getRoute(POINTS.ikeja, POINTS.victoriaIsland);

    expect(calculateRelativeError(route.durationSeconds, 43 * 60)).toBeLessThan(0.15);
  });

  test("returns no route into the lagoon", async () => {
    expect(await router.getRoute(POINTS.yaba, POINTS.lagoon)).toBeNull();
  });

  describe.each(["yaba", "lekki", "apapa", "marina", "ikeja", "ikorodu"])("the zone around %s", (centerName) => {
    test.each([1, 3, 8, 25])("is valid with at most 24 vertices for %d km", async (distanceKm) => {
      const vertices = await router.getReachableVertices(POINTS[centerName], distanceKm);

      expect(findZoneShapeError(vertices, POINTS[centerName])).toBeNull();
      expect(vertices.length).toBeLessThanOrEqual(24);
    });
  });

  test.each([
    ["includes Surulere", POINTS.surulere, true],
    ["excludes the lagoon", POINTS.lagoonNearYaba, false],
  ])("the 8 km zone around Yaba %s", async (_, point, expected) => {
    const polygon = createPolygon(await router.getReachableVertices(POINTS.yaba, 8));

    expect(findServingZone([{ polygon }], point) !== null).toBe(expected);
  });
});

describe("eight cities", () => {
  let router;

  beforeAll(async () => {
    router = await createRouterFromExtract("eight-cities.osm.pbf");
  });

  test("routes Wuse 2 to Gwarinpa within 15 percent of 9900 m", async () => {
    const route = await router.getRoute(POINTS.wuse, POINTS.gwarinpa);

    expect(calculateRelativeError(route.distanceMeters, 9900)).toBeLessThan(0.15);
  });

  test("returns no route between cities that the extract does not connect", async () => {
    expect(await router.getRoute(POINTS.yaba, POINTS.wuse)).toBeNull();
  });
});
