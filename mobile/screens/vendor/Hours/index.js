import { openingHoursSchema } from "@kawo/domain";
import { useController } from "react-hook-form";
import { showToast } from "../../../components/feedback/ToastHost.js";
import { useSchemaForm } from "../../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { Button, CardList, Text } from "../../../components/ui/index.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { useSaveOpeningHours, useVendorStore } from "../../../hooks/vendor/useVendorStore.js";
import { formatOpeningStatus } from "../../../utils/vendorText.js";
import { ClosedNowCard } from "./components/ClosedNowCard.js";
import { DayHours } from "./components/DayHours.js";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function HoursScreen() {
  const store = useVendorStore().data;
  const saveHours = useSaveOpeningHours();
  const { control, handleSubmit, formState } = useSchemaForm(openingHoursSchema, { openingHours: store.openingHours });
  const { value: openingHours, onChange: setOpeningHours } = useController({ control, name: "openingHours" }).field;
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitHours = handleSubmit((values) => saveHours.mutate(values, { onSuccess: closeScreen }));

  function setDayHours(weekday, hours) {
    const otherDays = openingHours.filter((day) => day.weekday !== weekday);
    setOpeningHours(hours ? [...otherDays, { ...hours, weekday }] : otherDays);
  }

  function copyToAllDays(hours) {
    setOpeningHours(WEEKDAYS_FROM_MONDAY.map((weekday) => ({ ...hours, weekday })));
    showToast({ title: "Copied to every day" });
  }

  return (
    <Screen
      header={<Header title="Opening hours" subtitle={formatOpeningStatus(store)} />}
      footer={<Button label="Save hours" requiresNetwork isPending={saveHours.isPending} onPress={submitHours} />}
    >
      <ScrollContent>
        <ClosedNowCard store={store} />
        <CardList>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <DayHours
              key={weekday}
              weekday={weekday}
              hours={openingHours.find((day) => day.weekday === weekday)}
              onChange={(hours) => setDayHours(weekday, hours)}
              onCopy={copyToAllDays}
            />
          ))}
        </CardList>
        <Text variant="caption">
          Hours are in Nigerian time. To stay open for 24 hours, choose the same time twice.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
