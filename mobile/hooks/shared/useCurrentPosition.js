import { useMutation } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useDialog } from "../../context/DialogContext.js";
import { useServices } from "../../context/ServicesContext.js";

const PERMISSION_PROBLEMS = {
  denied: { title: "Allow location access", hasSetting: true },
  blocked: { title: "Allow location access", hasSetting: true },
  approximate: { title: "Allow precise location", hasSetting: true },
  servicesOff: { title: "Switch on your phone's location", hasSetting: false },
};

/**
 * Returns a function that asks for the location permission and resolves to whether it is enough.
 * When it is not, a dialog says what to change, with `explanation` as its message.
 */
export function useLocationPermission({ explanation, allowsApproximate }) {
  const { location } = useServices();
  const dialog = useDialog();

  return async function requestLocationPermission() {
    const permission = await location.requestPermission();
    if (permission === "granted" || (permission === "approximate" && allowsApproximate)) return true;

    const { title, hasSetting } = PERMISSION_PROBLEMS[permission];
    const content = { title, message: explanation };
    if (!hasSetting) await dialog.alert(content);
    else if (await dialog.confirm({ ...content, confirmLabel: "Open settings", cancelLabel: "Not now" }))
      openSettings();
    return false;
  };
}

/** A mutation that takes one position fix and passes it to `onPosition`, or explains why it cannot. */
export function useCurrentPosition({ onPosition, ...permissionOptions }) {
  const { location } = useServices();
  const dialog = useDialog();
  const requestLocationPermission = useLocationPermission(permissionOptions);

  return useMutation({
    mutationFn: async () => {
      if (await requestLocationPermission()) onPosition(await location.getCurrentPosition());
    },
    onError: () => {
      dialog.alert({
        title: "We couldn't find you",
        message: "Move to where your phone can see the sky, then try again.",
      });
    },
  });
}
