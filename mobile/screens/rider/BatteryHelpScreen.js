import { openSettings } from "expo-linking";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { Button, CardList, ListRow, Text } from "../../components/ui/index.js";
import { noticeDismissed } from "../../store/sessionSlice.js";

const STEPS = [
  {
    icon: "battery-outline",
    title: "On any Android phone",
    subtitle: "Open Kawo's settings, tap Battery, and choose Unrestricted.",
  },
  {
    icon: "cellphone-cog",
    title: "On Tecno, Infinix and itel",
    subtitle: "In Battery Lab, switch off power saving for Kawo. In Phone Master, switch on its auto-start.",
  },
  { icon: "lock-outline", title: "During a job", subtitle: "Lock Kawo in your recent apps, and don't swipe it away." },
];

export function BatteryHelpScreen() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(noticeDismissed("battery"));
  }, [dispatch]);

  return (
    <Screen
      header={<Header title="Battery settings" />}
      footer={<Button label="Open Kawo's settings" onPress={() => openSettings()} />}
    >
      <ScrollContent>
        <Text>
          To save battery, some phones stop Kawo when the screen is off. The customer then can't see where you are.
        </Text>
        <CardList>
          {STEPS.map((step) => (
            <ListRow key={step.title} {...step} />
          ))}
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
