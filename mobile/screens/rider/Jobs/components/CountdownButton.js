import { OFFER_TIMEOUT_SECONDS, SECOND_MS } from "@kawo/domain";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { Text, Touchable } from "../../../../components/ui/index.js";
import { colors, sizes } from "../../../../constants/theme.js";
import { useNow } from "../../../../hooks/shared/useNow.js";
import { getSecondsUntil } from "../../../../utils/format.js";

/** The Accept button, whose orange fill drains until the offer expires. */
export function CountdownButton({ expiresAt, ...props }) {
  const remainingSeconds = Math.min(getSecondsUntil(expiresAt, useNow()), OFFER_TIMEOUT_SECONDS);
  return (
    <Touchable label="Accept" requiresNetwork style={styles.button} {...props}>
      <Animated.View
        style={[styles.fill, FILL_TRANSITION, { transform: [{ scaleX: remainingSeconds / OFFER_TIMEOUT_SECONDS }] }]}
      />
      <Text variant="heading" color={colors.textOnDark}>
        Accept · {remainingSeconds} s
      </Text>
    </Touchable>
  );
}

const FILL_TRANSITION = {
  transitionProperty: "transform",
  transitionDuration: SECOND_MS,
  transitionTimingFunction: "linear",
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.button,
    overflow: "hidden",
    borderRadius: sizes.button / 2,
    backgroundColor: colors.header,
  },
  fill: { position: "absolute", inset: 0, transformOrigin: "left", backgroundColor: colors.primary },
});
