import { useEffect, useEffectEvent, useRef } from "react";
import { MAP_START_POINT } from "../../constants/map.js";

/** Lagos, shown until there is a focus point. */
export const DEFAULT_CAMERA = { center: MAP_START_POINT, zoom: 12 };
/** The space, in layout points, that keeps a fitted marker clear of the edges and the overlays. */
export const FOCUS_MARGIN = 32;

// About 450 m, which is street zoom for one point or for points that nearly coincide.
const MIN_SPAN_DEGREES = 0.004;

/**
 * Calls `fitBounds([southWest, northEast], { isAnimated })` when the coordinates of `focusPoints` change. A change of
 * `size` (null until the map is ready) or `padding` also fits, unless the user has moved the map since the last fit.
 * The map reports such a move with the returned `recordUserMove(center)`.
 */
export function useMapFocus({ focusPoints, size, padding, fitBounds }) {
  const focusKey = serializePoints(focusPoints);
  // Google Maps on Android throws when the padding leaves no area to fit into.
  const hasVisibleArea = size !== null && size.height > padding.top + padding.bottom + 2 * FOCUS_MARGIN;
  const viewportKey = hasVisibleArea ? [size.width, size.height, padding.top, padding.bottom].join() : null;
  const previousFocusKeyRef = useRef(null);
  const userCenterKeyRef = useRef(null);

  const applyFocus = useEffectEvent(() => {
    const previousFocusKey = previousFocusKeyRef.current;
    previousFocusKeyRef.current = focusKey;
    // A screen may pass the user's own centre back as the focus. Fitting it would undo their zoom.
    const hasNewFocus = focusKey !== previousFocusKey && focusKey !== userCenterKeyRef.current;
    if (userCenterKeyRef.current && !hasNewFocus) return;

    userCenterKeyRef.current = null;
    fitBounds(calculateBounds(focusPoints), { isAnimated: hasNewFocus && previousFocusKey !== null });
  });

  useEffect(() => {
    if (focusKey && viewportKey) applyFocus();
  }, [focusKey, viewportKey]);

  function recordUserMove(center) {
    userCenterKeyRef.current = serializePoints([center]);
  }

  return { recordUserMove };
}

function serializePoints(points) {
  return points.map(({ lat, lng }) => `${lat},${lng}`).join(";");
}

function calculateBounds(points) {
  const [south, north] = calculateRange(points.map((point) => point.lat));
  const [west, east] = calculateRange(points.map((point) => point.lng));
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

function calculateRange(degrees) {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}
