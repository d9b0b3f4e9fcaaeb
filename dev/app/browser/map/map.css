/* The layout rules that Leaflet needs here. Its own stylesheet refers to images, which Metro cannot bundle. */

.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: hidden;
  outline: none;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.leaflet-tile-pane {
  z-index: 1;
  pointer-events: none;
}

.leaflet-overlay-pane {
  z-index: 2;
  pointer-events: none;
}

.leaflet-marker-pane {
  z-index: 3;
}
