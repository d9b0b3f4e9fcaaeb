import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing, typography } from "../../constants/theme.js";
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from "./pickerValues.js";

export function IosPickerSheet({ mode, value, label, onConfirm, onCancel }) {
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} onPress={() => onCancel()} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.header}>
            <HeaderButton label="Cancel" color={colors.secondaryText} onPress={() => onCancel()} />
            <Text role="heading" style={styles.title}>
              {label}
            </Text>
            <HeaderButton
              label="Done"
              color={colors.primaryText}
              onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
            />
          </View>
          <NativeDateTimePicker
            accessibilityLabel={label}
            mode={mode}
            display="spinner"
            themeVariant="light"
            timeZoneName={PICKER_TIME_ZONE}
            value={selectedDate}
            onValueChange={(event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

function HeaderButton({ label, color, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
      <Text style={[typography.heading, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.card },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  title: { ...typography.heading, flex: 1, textAlign: "center", color: colors.text },
  button: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.lg },
  pressed: { opacity: 0.6 },
  picker: { alignSelf: "center" },
});
