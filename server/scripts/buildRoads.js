import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { downloadExtract } from "../integrations/valhalla/downloadExtract.js";
import { buildRoadTiles, DEFAULT_ROAD_TILES_DIRECTORY } from "../integrations/valhalla/roadTiles.js";
import { runCommand } from "./runCommand.js";

const NIGERIA_EXTRACT_URL = "https://download.geofabrik.de/africa/nigeria-latest.osm.pbf";
const PROGRESS_INTERVAL_MS = 2000;
const USAGE = "Usage: npm run build:roads -- [file or URL]";

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function createProgressLogger() {
  let lastLoggedAtMs = Date.now();
  return function logProgress({ receivedBytes, totalBytes }) {
    if (receivedBytes !== totalBytes && Date.now() - lastLoggedAtMs < PROGRESS_INTERVAL_MS) return;
    lastLoggedAtMs = Date.now();
    const suffix = totalBytes ? ` of ${formatMegabytes(totalBytes)}` : "";
    console.log(`Downloaded ${formatMegabytes(receivedBytes)}${suffix}`);
  };
}

async function buildFromFile(extractPath, tilesDirectory) {
  console.log(`Building road tiles from ${extractPath}`);
  await buildRoadTiles({ extractPath, tilesDirectory });
  console.log(`Wrote road tiles to ${tilesDirectory}. Restart the server to load them.`);
}

async function buildFromUrl(url, tilesDirectory) {
  const downloadDirectory = await mkdtemp(path.join(os.tmpdir(), "kawo-extract-"));
  try {
    // The builder detects the format from the file extension.
    const fileName = new URL(url).pathname.endsWith(".osm") ? "extract.osm" : "extract.osm.pbf";
    const extractPath = path.join(downloadDirectory, fileName);
    console.log(`Downloading ${url}`);
    await downloadExtract({ url, outputPath: extractPath, onProgress: createProgressLogger() });
    await buildFromFile(extractPath, tilesDirectory);
  } finally {
    await rm(downloadDirectory, { recursive: true, force: true });
  }
}

const [source = NIGERIA_EXTRACT_URL, ...extraArguments] = process.argv.slice(2);
const tilesDirectory = process.env.ROAD_TILES_DIRECTORY || DEFAULT_ROAD_TILES_DIRECTORY;

await runCommand(async () => {
  if (source.startsWith("-") || extraArguments.length > 0) throw new Error(USAGE);
  if (/^https?:\/\//.test(source)) {
    await buildFromUrl(source, tilesDirectory);
  } else {
    await buildFromFile(source, tilesDirectory);
  }
});
