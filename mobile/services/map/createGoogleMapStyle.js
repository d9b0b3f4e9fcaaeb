/** Returns Google's style rules for a map theme. Place names stay visible, since addresses rely on landmarks. */
export function createGoogleMapStyle({ land, road, water, label }) {
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
}
