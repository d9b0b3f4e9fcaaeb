import { ROLES } from "@kawo/domain";
import { ROLE_APPEARANCE } from "../../constants/labels.js";
import { useSwitchRole, useUser } from "../../hooks/shared/useAccount.js";
import { CardList, ChoiceRow, SectionTitle } from "../ui/index.js";

export function ActiveRolePicker() {
  const user = useUser();
  const switchRole = useSwitchRole();
  return (
    <>
      <SectionTitle>Use Kawo as</SectionTitle>
      <CardList>
        {ROLES.filter((role) => user.roles.includes(role)).map((role) => (
          <ChoiceRow
            key={role}
            icon={ROLE_APPEARANCE[role].icon}
            title={ROLE_APPEARANCE[role].label}
            isChecked={role === user.activeRole}
            requiresNetwork
            disabled={switchRole.isPending}
            onPress={() => switchRole.mutate({ role })}
          />
        ))}
      </CardList>
    </>
  );
}
