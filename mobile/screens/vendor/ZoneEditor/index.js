import { MIN_ZONE_VERTEX_COUNT, zoneSchema } from "@kawo/domain";
import { Keyboard, StyleSheet, View } from "react-native";
import { FormField, MoneyField, useSchemaForm } from "../../../components/forms/index.js";
import { MapPill } from "../../../components/map/MapPill.js";
import { MapScreen } from "../../../components/map/MapScreen.js";
import { Banner, Button, IconButton, Row } from "../../../components/ui/index.js";
import { spacing } from "../../../constants/theme.js";
import { useDialog } from "../../../context/DialogContext.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { useVendorStore } from "../../../hooks/vendor/useVendorStore.js";
import { useSaveZone } from "../../../hooks/vendor/useZones.js";
import { ShapeTools } from "./components/ShapeTools.js";
import { useZoneShape } from "./hooks/useZoneShape.js";

const NEW_ZONE = { name: "", deliveryFeeKobo: null, minOrderKobo: null, vertices: [] };

/** Edits `route.params.zone`, or adds a zone. */
export function ZoneEditorScreen({ route }) {
  const savedZone = route.params?.zone;
  const { Marker, Polygon } = useServices().map;
  const dialog = useDialog();
  const store = useVendorStore().data;
  const saveZone = useSaveZone(savedZone?.id);
  const { control, handleSubmit, formState } = useSchemaForm(zoneSchema, savedZone ?? NEW_ZONE);
  const shape = useZoneShape(control, store);
  const closeScreen = useDiscardGuard(formState.isDirty);
  const isShapeErrorVisible = shape.errorMessage !== null && shape.vertices.length >= MIN_ZONE_VERTEX_COUNT;

  const submitZone = handleSubmit((zone) => {
    if (shape.errorMessage) dialog.alert({ title: "Check the zone's shape", message: shape.errorMessage });
    else saveZone.mutate(zone, { onSuccess: closeScreen });
  });

  function handleMapPress(point) {
    // iOS's decimal keypad has no key that closes it, so a press outside it must not add a vertex.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else shape.addVertex(point);
  }

  const mapLayers = (
    <>
      <Polygon points={shape.vertices} />
      <Marker kind="vendor" point={store} label={store.name} />
      {shape.vertices.map((vertex, index) => (
        <Marker
          key={index}
          kind="vertex"
          point={vertex}
          label={`Corner ${index + 1}`}
          onDragEnd={(point) => shape.moveVertex(index, point)}
        />
      ))}
    </>
  );

  return (
    <MapScreen
      mapProps={{ focusPoints: shape.focusPoints, onPress: handleMapPress, children: mapLayers }}
      pill={<MapPill title={savedZone ? "Edit zone" : "New zone"} subtitle="Tap to add a corner, hold to drag it" />}
      overlay={
        <>
          {isShapeErrorVisible && (
            <View style={styles.shapeError}>
              <Banner tone="danger" message={shape.errorMessage} />
            </View>
          )}
          <ShapeTools shape={shape} />
        </>
      }
    >
      <Row style={styles.fields}>
        <FormField control={control} name="name" label="Zone name" placeholder="Near the shop" grow />
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!shape.canUndo}
          onPress={shape.undoChange}
          style={styles.undoButton}
        />
      </Row>
      <Row style={styles.fields}>
        <MoneyField control={control} name="deliveryFeeKobo" label="Delivery fee" placeholder="₦" grow />
        <MoneyField control={control} name="minOrderKobo" label="Minimum order" placeholder="None" grow />
      </Row>
      <Button label="Save zone" requiresNetwork isPending={saveZone.isPending} onPress={submitZone} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  // In the panel, the message would resize the visible map and move the corners between two taps.
  shapeError: { position: "absolute", top: spacing.sm, left: spacing.lg, right: spacing.lg, pointerEvents: "none" },
  fields: { alignItems: "flex-start" },
  undoButton: { marginTop: spacing.xl },
});
