import { sizes } from "../../constants/theme.js";
import { IconCircle } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A round button. `label` is what a screen reader says. */
export function IconButton({ icon, tone = "control", ...props }) {
  return (
    <Touchable {...props}>
      <IconCircle icon={icon} tone={tone} size={sizes.touchTarget} />
    </Touchable>
  );
}
