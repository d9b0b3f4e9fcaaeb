import headingImage from "@kawo/mobile/assets/markers/rider-heading.png";
import { MapThemeContext } from "@kawo/mobile/services/map/appearance.js";
import { useAnimatedPosition } from "@kawo/mobile/services/map/useAnimatedPosition.js";
import { DivIcon, Marker as LeafletMarker } from "leaflet";
import { useContext, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useLayer } from "./useLayer.js";
import { useLeafletEvent } from "./useLeafletEvent.js";

const MARKER_SIZE = 44;
const HEADING_SIZE = 64;
const RIDER_Z_INDEX_OFFSET = 1000;

const IMAGE_STYLE = { position: "absolute", width: MARKER_SIZE, height: MARKER_SIZE };
const HEADING_STYLE = { position: "absolute", width: HEADING_SIZE, margin: (MARKER_SIZE - HEADING_SIZE) / 2 };

export function Marker(props) {
  return props.kind === "rider" ? <RiderMarker {...props} /> : <ImageMarker {...props} />;
}

function RiderMarker({ point, heading, label }) {
  const position = useAnimatedPosition(point, heading);

  return (
    <ImageMarker kind="rider" point={position} label={label}>
      {position.heading !== null && (
        <img alt="" src={headingImage.uri} style={{ ...HEADING_STYLE, rotate: `${position.heading}deg` }} />
      )}
    </ImageMarker>
  );
}

function ImageMarker({ kind, point: { lat, lng }, label, onDragEnd, children }) {
  const { markerImages } = useContext(MapThemeContext);
  const isDraggable = Boolean(onDragEnd);
  const [iconElement] = useState(() => document.createElement("div"));
  const marker = useLayer(() => {
    const icon = new DivIcon({ html: iconElement, className: "", iconSize: [MARKER_SIZE, MARKER_SIZE] });
    const zIndexOffset = kind === "rider" ? RIDER_Z_INDEX_OFFSET : 0;
    return new LeafletMarker({ lat, lng }, { icon, zIndexOffset, keyboard: false });
  });

  useEffect(() => {
    marker.setLatLng({ lat, lng });
  }, [marker, lat, lng]);

  useEffect(() => {
    if (isDraggable) marker.dragging.enable();
    else marker.dragging.disable();
  }, [marker, isDraggable]);

  useLeafletEvent(marker, "dragend", () => onDragEnd({ ...marker.getLatLng() }));
  // Leaflet passes a click on a marker without a listener to the map. On a phone it is not a map press.
  useLeafletEvent(marker, "click", () => {});

  return createPortal(
    <>
      {children}
      <img role="img" aria-label={label} src={markerImages[kind].uri} draggable={false} style={IMAGE_STYLE} />
    </>,
    iconElement,
  );
}
