import { findZoneShapeError, MAX_ZONE_VERTEX_COUNT } from "@kawo/domain";
import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { insertVertex } from "../insertVertex.js";

// About 2 km.
const EMPTY_MAP_RADIUS_DEGREES = 0.02;

function getSurroundingPoints({ lat, lng }) {
  return [-EMPTY_MAP_RADIUS_DEGREES, EMPTY_MAP_RADIUS_DEGREES].map((offset) => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}

/** Edits the form's `vertices`, with undo. `focusPoints` ignore single edits, so the map stays still while drawing. */
export function useZoneShape(control, vendorPoint) {
  const { field, fieldState } = useController({ control, name: "vertices" });
  const { value: vertices, onChange } = field;
  const [undoStack, setUndoStack] = useState([]);
  const [focusPoints, setFocusPoints] = useState(vertices.length > 0 ? vertices : getSurroundingPoints(vendorPoint));
  const shapeError = useMemo(() => findZoneShapeError(vertices, vendorPoint), [vertices, vendorPoint]);

  function setVertices(newVertices) {
    setUndoStack([...undoStack, vertices]);
    onChange(newVertices);
  }

  function addVertex(point) {
    if (vertices.length < MAX_ZONE_VERTEX_COUNT) setVertices(insertVertex(vertices, point, vendorPoint));
  }

  function moveVertex(movedIndex, point) {
    setVertices(vertices.map((vertex, index) => (index === movedIndex ? point : vertex)));
  }

  function replaceShape(newVertices) {
    setVertices(newVertices);
    setFocusPoints(newVertices);
  }

  function undoChange() {
    onChange(undoStack.at(-1));
    setUndoStack(undoStack.slice(0, -1));
  }

  return {
    vertices,
    errorMessage: shapeError ?? (fieldState.invalid ? "Keep every corner inside Nigeria." : null),
    canUndo: undoStack.length > 0,
    focusPoints,
    replaceShape,
    clearShape: () => setVertices([]),
    addVertex,
    moveVertex,
    undoChange,
  };
}
