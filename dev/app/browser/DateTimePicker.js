import { colors, fonts, radii, sizes, spacing } from "@kawo/mobile/constants/theme.js";
import { useState } from "react";
import { Overlay } from "../overlays/Overlay.js";
import { OverlayButton } from "../overlays/OverlayButton.js";

const INPUT_STYLE = {
  height: sizes.button,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radii.pill,
  color: colors.text,
  fontFamily: fonts.semiBold,
  fontSize: 16,
};

/** The values of the browser's time and date inputs are already "HH:mm" and "yyyy-MM-dd". */
export function DateTimePicker({ mode, value, label, onConfirm, onCancel }) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Overlay title={label} onClose={onCancel}>
      <input
        type={mode}
        aria-label={label}
        value={draftValue}
        onChange={(event) => setDraftValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <OverlayButton label="Done" isPrimary isDisabled={!draftValue} onPress={() => onConfirm(draftValue)} />
    </Overlay>
  );
}
