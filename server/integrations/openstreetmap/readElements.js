import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";

// OSMTransform throws on corrupt input instead of passing the error to its callback, which would end the process.
class ElementParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

/** Streams the .osm.pbf file at `extractPath` and calls `onElement` with each node, way and relation. */
export async function readElements(extractPath, onElement) {
  // Without this check, the parser buffers a whole file of another format before it fails.
  const firstBytes = await buffer(createReadStream(extractPath, { end: 63 }));
  if (!firstBytes.includes("OSMHeader")) throw new Error(`${extractPath} is not an .osm.pbf file`);

  try {
    await pipeline(createReadStream(extractPath), new ElementParser(), async (batches) => {
      for await (const elements of batches) elements.forEach((element) => onElement(element));
    });
  } catch (error) {
    throw new Error(`${extractPath} is truncated or corrupt: ${error.message}`, { cause: error });
  }
}
