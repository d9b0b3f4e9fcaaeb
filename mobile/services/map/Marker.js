import { useContext } from "react";
import { Platform } from "react-native";
import { Marker as NativeMarker } from "react-native-maps";
import headingImage from "../../assets/markers/rider-heading.png";
import { MapThemeContext } from "./appearance.js";
import { toCoordinate, toPoint } from "./coordinates.js";
import { useAnimatedPosition } from "./useAnimatedPosition.js";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** `kind` is "vendor", "destination", "rider" or "vertex". With `onDragEnd`, a long press starts a drag. */
export function Marker({ kind, ...props }) {
  const image = useContext(MapThemeContext).markerImages[kind];
  return kind === "rider" ? <RiderMarker image={image} {...props} /> : <ImageMarker image={image} {...props} />;
}

// The heading arrow is a second marker, so that the rider's icon stays upright.
function RiderMarker({ image, point, heading, label }) {
  const position = useAnimatedPosition(point, heading);

  return (
    <>
      <ImageMarker image={image} point={position} label={label} zIndex={3} />
      {position.heading !== null && (
        <ImageMarker image={headingImage} point={position} rotation={position.heading} zIndex={2} />
      )}
    </>
  );
}

function ImageMarker({ image, point, label, rotation, zIndex = 1, onDragEnd }) {
  // Android's marker has no `icon` prop. On iOS `image` creates a view, which needs the costly tracksViewChanges.
  const imageProps = Platform.select({ android: { image }, ios: { icon: image } });

  return (
    <NativeMarker
      {...imageProps}
      accessibilityLabel={label}
      coordinate={toCoordinate(point)}
      anchor={CENTER_ANCHOR}
      rotation={rotation}
      zIndex={zIndex}
      tracksViewChanges={false}
      draggable={Boolean(onDragEnd)}
      onDragEnd={({ nativeEvent }) => onDragEnd(toPoint(nativeEvent.coordinate))}
    />
  );
}
