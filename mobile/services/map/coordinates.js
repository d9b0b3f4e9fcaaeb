export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function toPoint({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}
