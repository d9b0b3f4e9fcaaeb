import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createPolygon, findServingZone } from "@kawo/domain";
import { createRouter } from "@kawo/server/integrations/valhalla/createRouter.js";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { DISTRICTS } from "./sampleNetwork.js";
import { ensureSampleTiles } from "./sampleTiles.js";

describe("ensureSampleTiles", () => {
  test("does not rebuild unchanged tiles", async () => {
    const { mtimeMs } = await stat(await ensureSampleTiles());

    expect(await stat(await ensureSampleTiles())).toMatchObject({ mtimeMs });
  });

  test("publishes one directory when called concurrently", async () => {
    const cacheDirectory = await mkdtemp(path.join(os.tmpdir(), "kawo-sample-"));
    onTestFinished(() => rm(cacheDirectory, { recursive: true }));

    await Promise.all([ensureSampleTiles({ cacheDirectory }), ensureSampleTiles({ cacheDirectory })]);

    expect(await readdir(cacheDirectory)).toHaveLength(1);
  });
});

describe("the sample network", () => {
  const SABO = { lat: 6.5058, lng: 3.3778 };
  const GRID_STEP_DEGREES = 0.002;

  let router;

  beforeAll(async () => {
    router = await createRouter({ tilesDirectory: await ensureSampleTiles() });
  });

  function listPointsInDistrict({ boundary }) {
    const points = boundary.map(([lat, lng]) => ({ lat, lng }));
    const zones = [{ polygon: createPolygon(points) }];
    for (let lat = 6.42; lat < 6.53; lat += GRID_STEP_DEGREES) {
      for (let lng = 3.33; lng < 3.49; lng += GRID_STEP_DEGREES) {
        if (findServingZone(zones, { lat, lng })) points.push({ lat, lng });
      }
    }
    return points;
  }

  test.each(DISTRICTS)("has a route from every point in $name", async (district) => {
    const points = listPointsInDistrict(district);

    const travelTimes = await router.getTravelTimes(points, SABO);

    expect(points.filter((_, index) => travelTimes[index] === null)).toEqual([]);
  });

  test.each([
    { lat: 6.52, lng: 3.5 },
    { lat: 6.5, lng: 3.41 },
    { lat: 6.475, lng: 3.42 },
  ])("has no road in the lagoon at $lat, $lng", async (point) => {
    expect(await router.getRoute(SABO, point)).toBeNull();
  });
});
