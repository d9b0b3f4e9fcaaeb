/** Yaba, Lagos: where a map starts when it has no point to show. */
export const MAP_START_POINT = { lat: 6.5095, lng: 3.3711 };
