import { useVendorStore } from "./useVendorStore.js";

function listSetupSteps(store) {
  return [
    { icon: "book-open-outline", title: "Add your first item", screenName: "Catalogue", isDone: store.hasItems },
    {
      icon: "map-outline",
      title: "Draw a delivery zone",
      screenName: store.hasZones ? "Zones" : "ZoneEditor",
      isDone: store.hasZones,
    },
    {
      icon: "clock-outline",
      title: "Set your opening hours",
      screenName: "Hours",
      isDone: store.openingHours.length > 0,
    },
  ];
}

/** Returns what a shop needs before it can take orders, as `{ steps, doneCount }`, or null once all of it is done. */
export function useSetupSteps() {
  const store = useVendorStore().data;
  const steps = store ? listSetupSteps(store) : [];
  const doneCount = steps.filter((step) => step.isDone).length;
  return doneCount < steps.length ? { steps, doneCount } : null;
}
