export function calculateMeanPoint(points) {
  const calculateMean = (key) => points.reduce((sum, point) => sum + point[key], 0) / points.length;
  return { lat: calculateMean("lat"), lng: calculateMean("lng") };
}
