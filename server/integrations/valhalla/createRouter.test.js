import { cp, mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import {
  calculateDistanceMeters,
  createPolygon,
  decodePolyline,
  findServingZone,
  findZoneShapeError,
} from "@kawo/domain";
import { Actor } from "@valhallajs/valhallajs";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { ensureSampleTiles } from "../../../dev/roads/sampleTiles.js";
import { createRouter } from "./createRouter.js";

const SABO = { lat: 6.5058, lng: 3.3778 };
const ALAGOMEJI = { lat: 6.5005, lng: 3.379 };
const LEKKI = { lat: 6.4478, lng: 3.4723 };
const LAGOON = { lat: 6.5, lng: 3.42 };
const LONDON = { lat: 51.5, lng: -0.12 };

let router;

beforeAll(async () => {
  router = await createRouter({ tilesDirectory: await ensureSampleTiles() });
});

test("createRouter names the build command when tilesDirectory has no tiles", async () => {
  await expect(createRouter({ tilesDirectory: "missing-tiles" })).rejects.toThrow(
    "ROAD_TILES_DIRECTORY contains no tiles: missing-tiles. Run `npm run build:roads`.",
  );
});

describe("getRoute", () => {
  test("returns whole metres and seconds", async () => {
    expect(await router.getRoute(SABO, ALAGOMEJI)).toMatchObject({ distanceMeters: 676, durationSeconds: 105 });
  });

  test("returns a polyline from the origin to the destination", async () => {
    const points = decodePolyline((await router.getRoute(SABO, LEKKI)).polyline);

    expect(calculateDistanceMeters(points[0], SABO)).toBeLessThan(50);
    expect(calculateDistanceMeters(points.at(-1), LEKKI)).toBeLessThan(50);
  });

  test("returns a zero-length route when the origin equals the destination", async () => {
    expect(await router.getRoute(SABO, SABO)).toMatchObject({ distanceMeters: 0, durationSeconds: 0 });
  });

  test.each([
    ["more than 500 m from a road", LAGOON],
    ["outside the tiles", LONDON],
  ])("returns null for a destination %s", async (_, destination) => {
    expect(await router.getRoute(SABO, destination)).toBeNull();
  });

  test("throws for a latitude above 90", async () => {
    await expect(router.getRoute({ lat: 91, lng: 3.4 }, SABO)).rejects.toThrow("Failed to parse location");
  });
});

describe("getTravelTimes", () => {
  test("returns one result per origin, in order, with null for an origin without a road", async () => {
    expect(await router.getTravelTimes([SABO, LAGOON, ALAGOMEJI], ALAGOMEJI)).toEqual([
      { distanceMeters: 676, durationSeconds: 105 },
      null,
      { distanceMeters: 0, durationSeconds: 0 },
    ]);
  });

  test("returns an empty array for no origins", async () => {
    expect(await router.getTravelTimes([], SABO)).toEqual([]);
  });

  test("has at most three routes in progress, which leaves a thread for other work", async () => {
    const blockedRouter = await createRouter({ tilesDirectory: await ensureSampleTiles() });
    const routeSpy = vi.spyOn(Actor.prototype, "route").mockReturnValue(new Promise(() => {}));
    onTestFinished(() => routeSpy.mockRestore());

    blockedRouter.getTravelTimes(Array(10).fill(LEKKI), SABO);
    await setImmediate();

    expect(routeSpy).toHaveBeenCalledTimes(3);
  });
});

describe("getReachableVertices", () => {
  test.each([1, 3, 8, 25])("returns a valid zone of at most 24 vertices for %d km", async (distanceKm) => {
    const vertices = await router.getReachableVertices(SABO, distanceKm);

    expect(findZoneShapeError(vertices, SABO)).toBeNull();
    expect(vertices.length).toBeLessThanOrEqual(24);
  });

  test.each([
    ["includes a point within the distance", ALAGOMEJI, true],
    ["excludes a point beyond the distance", LEKKI, false],
    ["excludes the lagoon", LAGOON, false],
  ])("%s", async (_, point, expected) => {
    const polygon = createPolygon(await router.getReachableVertices(SABO, 8));

    expect(findServingZone([{ polygon }], point) !== null).toBe(expected);
  });

  test("returns null for a center without a road", async () => {
    expect(await router.getReachableVertices(LAGOON, 3)).toBeNull();
  });
});

describe("checkHealth", () => {
  test("resolves while the tiles exist", async () => {
    await expect(router.checkHealth()).resolves.toBeUndefined();
  });

  test("rejects after tilesDirectory is deleted", async () => {
    const tilesDirectory = await mkdtemp(path.join(os.tmpdir(), "kawo-tiles-"));
    await cp(await ensureSampleTiles(), tilesDirectory, { recursive: true });
    const { checkHealth } = await createRouter({ tilesDirectory });
    await rm(tilesDirectory, { recursive: true });

    await expect(checkHealth()).rejects.toThrow("ENOENT");
  });
});
