import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../../../components/ui/index.js";
import { radii, shadows, spacing } from "../../../../constants/theme.js";
import { DistanceSheet } from "./DistanceSheet.js";

/** Floats over the map: offers a starting shape while there are no vertices, and clears them once there are. */
export function ShapeTools({ shape }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applySuggestion({ vertices }) {
    setIsSheetOpen(false);
    shape.replaceShape(vertices);
  }

  if (shape.vertices.length > 0) {
    return (
      <IconButton icon="eraser" tone="light" label="Clear all corners" onPress={shape.clearShape} style={styles.tool} />
    );
  }
  return (
    <>
      <Button
        variant="dark"
        label="By distance"
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
        style={styles.tool}
      />
      {isSheetOpen && <DistanceSheet onSuggest={applySuggestion} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tool: { position: "absolute", right: spacing.lg, bottom: spacing.xxl, borderRadius: radii.pill, ...shadows.floating },
});
