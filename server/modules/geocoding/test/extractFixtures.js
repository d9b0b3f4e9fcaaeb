import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { encodeExtract } from "../../../integrations/openstreetmap/test/encodeExtract.js";
import { importPlaces } from "../importPlaces.js";

/** Returns a street that runs from 220 m west of a point to 220 m east of it. */
export function createStreetFeature(name, { lat, lng }, tags) {
  const points = [-0.002, 0.002].map((offset) => ({ lat, lng: lng + offset }));
  return { tags: { name, highway: "residential", ...tags }, points };
}

export function createLandmarkFeature(name, point) {
  return { tags: { name, shop: "mall" }, points: [point] };
}

/** Writes `content` to a file that is deleted after the current test, and returns its path. */
export async function writeExtractFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), "kawo-extract-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const extractPath = path.join(directory, "extract.osm.pbf");
  await writeFile(extractPath, content);
  return extractPath;
}

export async function importFeatures({ database }, features) {
  return importPlaces(database, await writeExtractFile(encodeExtract(features)));
}
