/**
 * Stores the coordinates of the nodes in `nodeIds` and ignores all others. Typed arrays take 24 bytes per node,
 * a fraction of a Map's cost, which matters for the millions of nodes in a country's named ways.
 */
export function createNodeIndex(nodeIds) {
  const sortedIds = new Float64Array(nodeIds).sort();
  const lats = new Float64Array(sortedIds.length).fill(NaN);
  const lngs = new Float64Array(sortedIds.length).fill(NaN);

  function findIndex(nodeId) {
    let lowIndex = 0;
    let highIndex = sortedIds.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (sortedIds[middleIndex] < nodeId) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return sortedIds[lowIndex] === nodeId ? lowIndex : -1;
  }

  function addNode({ id, lat, lon }) {
    const index = findIndex(id);
    if (index === -1) return;
    lats[index] = lat;
    lngs[index] = lon;
  }

  /** Omits nodes that were never added: a clipped extract lacks those beyond its boundary. */
  function getPoints(wayNodeIds) {
    return wayNodeIds
      .map(findIndex)
      .map((index) => ({ lat: lats[index], lng: lngs[index] }))
      .filter(({ lat }) => Number.isFinite(lat));
  }

  return { addNode, getPoints };
}
