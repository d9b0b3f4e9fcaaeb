import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const UNITS_PER_DEGREE = 1e7;

/**
 * Encodes `{ tags, points }` features as an .osm.pbf file: one point makes a node, and more make a way.
 * Field numbers are those of the format's fileformat.proto and osmformat.proto.
 */
export function encodeExtract(features) {
  const strings = ["", ...new Set(features.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const nodes = [];
  const ways = [];

  function writeTags(writer, tags) {
    const findIndexes = (texts) => texts.map((text) => strings.indexOf(text));
    writer.writePackedVarint(2, findIndexes(Object.keys(tags)));
    writer.writePackedVarint(3, findIndexes(Object.values(tags)));
  }

  function addNode({ lat, lng }, tags) {
    const writer = new PbfWriter();
    writer.writeSVarintField(1, nodes.length + 1);
    writeTags(writer, tags);
    writer.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
    writer.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
    nodes.push(writer.finish());
  }

  function addWay(points, tags) {
    const nodeIdDeltas = points.map((_, index) => (index === 0 ? nodes.length + 1 : 1));
    points.forEach((point) => addNode(point, {}));
    const writer = new PbfWriter();
    writer.writeVarintField(1, ways.length + 1);
    writeTags(writer, tags);
    writer.writePackedSVarint(8, nodeIdDeltas);
    ways.push(writer.finish());
  }

  for (const { tags, points } of features) {
    if (points.length === 1) addNode(points[0], tags);
    else addWay(points, tags);
  }

  const encodedStrings = strings.map((text) => Buffer.from(text));
  const block = new PbfWriter();
  block.writeBytesField(1, encodeRepeatedField(1, encodedStrings));
  block.writeBytesField(2, encodeRepeatedField(1, nodes));
  block.writeBytesField(2, encodeRepeatedField(3, ways));
  return Buffer.concat([encodeFileBlock("OSMHeader", Buffer.alloc(0)), encodeFileBlock("OSMData", block.finish())]);
}

function encodeRepeatedField(fieldNumber, values) {
  const writer = new PbfWriter();
  values.forEach((value) => writer.writeBytesField(fieldNumber, value));
  return writer.finish();
}

function encodeFileBlock(type, data) {
  const blob = encodeRepeatedField(3, [deflateSync(data)]);
  const writer = new PbfWriter();
  writer.writeStringField(1, type);
  writer.writeVarintField(3, blob.length);
  const header = writer.finish();
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
