import { interpolatePoint } from "@kawo/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { Animated, Easing } from "react-native";

const ANIMATION_DURATION_MS = 1000;

/**
 * Returns a `{ lat, lng, heading }` that moves to `point` and turns to `heading` frame by frame. A null `heading`
 * keeps the previous one. It is interpolated here because `animateMarkerToCoordinate` jumps on iOS with Google Maps.
 */
export function useAnimatedPosition({ lat, lng }, heading = null) {
  const [position, setPosition] = useState({ lat, lng, heading });
  const getPosition = useEffectEvent(() => position);

  useEffect(() => {
    const origin = getPosition();
    const target = { lat, lng, heading: heading ?? origin.heading };
    if (origin.lat === target.lat && origin.lng === target.lng && origin.heading === target.heading) return;

    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => setPosition(interpolatePosition(origin, target, value)));
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [lat, lng, heading]);

  return position;
}

function interpolatePosition(origin, target, fraction) {
  const point = interpolatePoint(origin, target, fraction);
  if (origin.heading === null) return { ...point, heading: target.heading };

  // From -180 to 180, so that 350° to 10° turns through north.
  const turnDegrees = ((target.heading - origin.heading + 540) % 360) - 180;
  return { ...point, heading: (origin.heading + turnDegrees * fraction + 360) % 360 };
}
