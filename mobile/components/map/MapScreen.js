import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, spacing } from "../../constants/theme.js";
import { useServices } from "../../context/ServicesContext.js";
import { OfflineBanner } from "../feedback/OfflineBanner.js";
import { FormScrollView } from "../layout/FormScrollView.js";
import { BackButton } from "../layout/index.js";
import { Column, Row } from "../ui/index.js";

/**
 * A full map under a floating `pill` and above a panel of `children`. `mapProps` go to the MapView, with its markers
 * as their `children`. `overlay` fills the part of the map that is not covered.
 */
export function MapScreen({ mapProps, pill, overlay, onBack, children }) {
  const { MapView } = useServices().map;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [topHeight, setTopHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && !mapProps.isDark && <StatusBar style="dark" />}
      <MapView style={StyleSheet.absoluteFill} padding={{ top: topHeight, bottom: panelHeight }} {...mapProps} />
      <View
        style={[styles.top, { paddingTop: insets.top }]}
        onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}
      >
        <OfflineBanner />
        <Row style={styles.topRow}>
          <BackButton tone="light" style={styles.backButton} onPress={onBack} />
          <Column grow>{pill}</Column>
        </Row>
      </View>
      <View style={styles.uncoveredArea}>{overlay}</View>
      <View style={styles.panel} onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}>
        <FormScrollView contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </FormScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { pointerEvents: "box-none" },
  topRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, pointerEvents: "box-none" },
  backButton: { borderRadius: radii.pill, ...shadows.floating },
  uncoveredArea: { flexGrow: 1, minHeight: "18%", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 20 },
});
