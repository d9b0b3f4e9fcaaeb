import path from "node:path";

export function getExternalDataPath(relativePath) {
  const dataDirectory = process.env.EXTERNAL_DATA_DIRECTORY;
  if (!dataDirectory) throw new Error(`EXTERNAL_DATA_DIRECTORY must name a directory with ${relativePath}`);
  return path.join(dataDirectory, relativePath);
}
