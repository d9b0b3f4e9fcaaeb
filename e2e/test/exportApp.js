import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startExpo } from "@kawo/dev/startExpo.js";

/** Exports the dev entry for the browser once for all tests, and returns the function that deletes the export. */
export default async function exportApp() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "kawo-web-"));
  const expo = startExpo(["export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);

  process.env.WEB_EXPORT_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
