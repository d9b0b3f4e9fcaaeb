import { radii } from "@kawo/mobile/constants/theme.js";
import { useRef } from "react";
import { Overlay } from "../overlays/Overlay.js";
import { showOverlay } from "../overlays/OverlayHost.js";

const FRAME_STYLE = { flex: 1, width: "100%", border: "none", borderRadius: radii.inner };

export const paymentSheet = {
  open: (authorizationUrl) => showOverlay(PaymentOverlay, { authorizationUrl }),
};

function PaymentOverlay({ authorizationUrl, onClose }) {
  const loadCountRef = useRef(0);

  // A cross-origin frame hides its URL. The checkout is one page, so the second load is the return page.
  function handleLoad() {
    loadCountRef.current += 1;
    if (loadCountRef.current === 2) onClose();
  }

  return (
    <Overlay title="Pay for your order" closeLabel="Close" isTall onClose={onClose}>
      <iframe title="Payment" src={authorizationUrl} onLoad={handleLoad} style={FRAME_STYLE} />
    </Overlay>
  );
}
