import Fastify from "fastify";
import { afterAll, beforeAll, expect, test } from "vitest";
import { registerRoadMapRoutes } from "./roadMapRoutes.js";
import { ensureSampleTiles } from "./sampleTiles.js";

const app = Fastify();

beforeAll(async () => {
  registerRoadMapRoutes(app, { tilesDirectory: await ensureSampleTiles() });
});

afterAll(() => app.close());

async function getTile(tilePath) {
  return (await app.inject(`/roads/${tilePath}`)).json();
}

test.each(["10/521/493", "14/8345/7895", "18/133531/126324"])("returns roads for tile %s in Yaba", async (tilePath) => {
  expect((await getTile(tilePath)).roads).not.toEqual([]);
});

test("returns points in tile coordinates", async () => {
  const { roads } = await getTile("14/8345/7895");

  // The junction at Sabo: latitude 6.5058, longitude 3.378.
  expect(roads.flatMap((road) => road.points)).toContainEqual([3017, 1128]);
});

test.each([
  ["only major roads at zoom 10", "10/521/493", [true]],
  ["major roads and side streets at zoom 14", "14/8345/7895", [true, false]],
])("returns %s", async (_, tilePath, expected) => {
  const { roads } = await getTile(tilePath);

  expect(new Set(roads.map((road) => road.isMajor))).toEqual(new Set(expected));
});

test("returns no roads for a tile outside the network", async () => {
  expect(await getTile("14/100/8000")).toEqual({ extent: 4096, roads: [] });
});

test.each(["9/260/246", "19/0/0", "10/1024/0", "10/0/-1", "10/1.5/0", "z/x/y"])(
  "returns 400 for tile %s",
  async (tilePath) => {
    expect((await app.inject(`/roads/${tilePath}`)).statusCode).toBe(400);
  },
);
