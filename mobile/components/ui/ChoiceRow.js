import { colors } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { ListRow } from "./ListRow.js";
import { Row } from "./Stack.js";
import { Text } from "./Text.js";

const MARK_ICONS = {
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
};

/** A ListRow whose `role` is "radio" or "checkbox". `detail` sits beside the mark. */
export function ChoiceRow({ role = "radio", isChecked, detail, ...props }) {
  const trailing = (
    <Row gap="sm">
      {detail && <Text variant="caption">{detail}</Text>}
      <Icon
        name={MARK_ICONS[role][isChecked ? "checked" : "unchecked"]}
        size={26}
        color={isChecked ? colors.primary : colors.secondaryText}
      />
    </Row>
  );
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      tone={isChecked ? "primary" : "control"}
      trailing={trailing}
      {...props}
    />
  );
}
