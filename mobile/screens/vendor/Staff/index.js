import { useState } from "react";
import { Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, Text } from "../../../components/ui/index.js";
import { useStaff } from "../../../hooks/vendor/useStaff.js";
import { AddStaffSheet } from "./components/AddStaffSheet.js";
import { StaffRow } from "./components/StaffRow.js";

export function StaffScreen() {
  const query = useStaff();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      header={<Header title="Staff" />}
      footer={<Button icon="plus" label="Add staff" requiresNetwork onPress={() => setIsSheetOpen(true)} />}
    >
      <QueryList
        query={query}
        rows={query.data ?? []}
        intro={
          <Text variant="caption">
            Staff take orders and edit the catalogue, zones, hours, promotions and profile. Only you see sales and the
            statement.
          </Text>
        }
        isGrouped
        renderRow={(member) => <StaffRow member={member} />}
      />
      {isSheetOpen && <AddStaffSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
