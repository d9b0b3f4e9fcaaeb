import { createContext, useContext, useEffect, useState } from "react";

export const LeafletMapContext = createContext(null);

/** Creates a Leaflet layer once, and keeps it on the enclosing MapView while the component is mounted. */
export function useLayer(createLayer) {
  const map = useContext(LeafletMapContext);
  const [layer] = useState(createLayer);

  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [layer, map]);

  return layer;
}
