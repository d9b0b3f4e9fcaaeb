import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import os from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { formatOsmXml } from "../../../dev/roads/formatOsmXml.js";
import { createRouter } from "./createRouter.js";
import { buildRoadTiles, hasRoadTiles } from "./roadTiles.js";

const SCRIPT_PATH = path.join(import.meta.dirname, "../../scripts/buildRoads.js");

function createWay(startLng, endLng, tags) {
  return { points: [startLng, endLng].map((lng) => ({ lat: 6.6, lng })), tags };
}

const STREET_EXTRACT = formatOsmXml([createWay(3.3, 3.31, { highway: "residential" })]);
const HIGHWAY_EXTRACT = formatOsmXml([createWay(3.3, 3.31, { highway: "trunk" })]);

let workingDirectory;
let tilesDirectory;

beforeEach(async () => {
  workingDirectory = await mkdtemp(path.join(os.tmpdir(), "kawo-roads-"));
  tilesDirectory = path.join(workingDirectory, "tiles");
});

afterEach(() => rm(workingDirectory, { recursive: true }));

async function writeExtract(fileName, content) {
  const extractPath = path.join(workingDirectory, fileName);
  await writeFile(extractPath, content);
  return extractPath;
}

async function buildFromXml(xml) {
  await buildRoadTiles({ extractPath: await writeExtract("extract.osm", xml), tilesDirectory });
}

describe("buildRoadTiles", () => {
  test("removes the tiles of the previous build", async () => {
    await buildFromXml(HIGHWAY_EXTRACT);

    await buildFromXml(STREET_EXTRACT);

    expect(await readdir(tilesDirectory)).toEqual(["2"]);
  });

  test("keeps the previous tiles when the build fails", async () => {
    await buildFromXml(STREET_EXTRACT);

    await expect(buildFromXml("invalid")).rejects.toThrow("Cannot build road tiles");

    expect(hasRoadTiles(tilesDirectory)).toBe(true);
  });

  test("keeps other files in tilesDirectory", async () => {
    await mkdir(tilesDirectory);
    await writeFile(path.join(tilesDirectory, "notes.txt"), "");

    await buildFromXml(STREET_EXTRACT);

    expect(await readdir(tilesDirectory)).toEqual(["2", "notes.txt"]);
  });

  test.each([
    ["with a route over a bridge", { highway: "primary", bridge: "yes" }, true],
    ["without a route over a ferry", { route: "ferry", motor_vehicle: "yes" }, false],
  ])("builds tiles %s", async (_, crossingTags, expected) => {
    const roadTags = { highway: "primary" };
    const ways = [createWay(3.3, 3.31, roadTags), createWay(3.31, 3.33, crossingTags), createWay(3.33, 3.34, roadTags)];
    await buildFromXml(formatOsmXml(ways));
    const router = await createRouter({ tilesDirectory });

    const route = await router.getRoute({ lat: 6.6, lng: 3.301 }, { lat: 6.6, lng: 3.339 });

    expect(route !== null).toBe(expected);
  });
});

describe("npm run build:roads", () => {
  function runScript(source) {
    const options = { cwd: workingDirectory, env: { ...process.env, ROAD_TILES_DIRECTORY: "tiles" } };
    return new Promise((resolve) => {
      execFile(process.execPath, [SCRIPT_PATH, source], options, (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
      );
    });
  }

  async function startExtractServer(handleRequest) {
    const server = createServer(handleRequest).listen(0, "127.0.0.1");
    onTestFinished(() => server.close());
    await once(server, "listening");
    return `http://127.0.0.1:${server.address().port}/extract.osm`;
  }

  test("builds a file into ROAD_TILES_DIRECTORY", async () => {
    await writeExtract("street.osm", STREET_EXTRACT);

    await runScript("street.osm");

    expect(hasRoadTiles(tilesDirectory)).toBe(true);
  });

  test("builds from a URL", async () => {
    const url = await startExtractServer((_, response) => response.end(STREET_EXTRACT));

    await runScript(url);

    expect(hasRoadTiles(tilesDirectory)).toBe(true);
  });

  test("prints the download's progress", async () => {
    const url = await startExtractServer((_, response) => response.end(STREET_EXTRACT.padEnd(1_500_000)));

    expect((await runScript(url)).stdout).toContain("Downloaded 1.5 MB of 1.5 MB");
  });

  test("prints the status of a refused download", async () => {
    const url = await startExtractServer((_, response) => response.writeHead(404).end());

    expect(await runScript(url)).toMatchObject({ exitCode: 1, stderr: `Cannot download ${url}: HTTP 404\n` });
  });

  test("fails when the download is interrupted", async () => {
    const url = await startExtractServer((_, response) => response.write("<osm", () => response.destroy()));

    expect(await runScript(url)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("Cannot download") });
  });

  test("names a file that does not exist", async () => {
    expect(await runScript("missing.osm.pbf")).toMatchObject({
      exitCode: 1,
      stderr: "Cannot build road tiles from missing.osm.pbf: the file does not exist\n",
    });
  });

  test.each([
    ["corrupt.osm.pbf", "invalid"],
    ["truncated.osm", STREET_EXTRACT.slice(0, 100)],
    ["no-roads.osm", formatOsmXml([])],
    ["unknown-format.txt", "invalid"],
  ])("prints a one-line error for %s", async (fileName, content) => {
    await writeExtract(fileName, content);

    expect(await runScript(fileName)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot build road tiles from .+\n$/),
    });
  });
});
