import { createEmitter } from "@kawo/mobile/services/emitter.js";
import { useEffect, useState } from "react";

const overlayEmitter = createEmitter();

/** Renders `Component` above the app until it calls its `onClose(result)` prop, then resolves to `result`. */
export function showOverlay(Component, props) {
  return new Promise((resolve) => {
    function handleClose(result) {
      overlayEmitter.emit(null);
      resolve(result);
    }
    overlayEmitter.emit(<Component {...props} onClose={handleClose} />);
  });
}

export function OverlayHost() {
  const [overlay, setOverlay] = useState(null);
  useEffect(() => overlayEmitter.subscribe(setOverlay), []);
  return overlay;
}
