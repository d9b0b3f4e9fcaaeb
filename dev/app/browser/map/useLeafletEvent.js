import { useEffect, useEffectEvent } from "react";

/** Listens to an event of `target`, a Leaflet map or layer that may be null. */
export function useLeafletEvent(target, eventName, listener) {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (event) => handleEvent(event);
    target?.on(eventName, forwardEvent);
    return () => {
      target?.off(eventName, forwardEvent);
    };
  }, [target, eventName]);
}
