import { screen } from "@testing-library/react-native";
import { createTestPhone, press } from "./createTestPhone.js";
import { createTracking, getTimeFromNow, ORDER } from "./records.js";

async function openTracking(trackingOverrides) {
  const phone = await createTestPhone();
  phone.api.records["/orders/order-1/tracking"] = createTracking(trackingOverrides);
  await press("button", /#K7M2QX/);
  await screen.findByText("10 min");
  return phone;
}

const createUpdate = (revision, etaMinutes) =>
  createTracking({ revision, etaAt: getTimeFromNow(etaMinutes * 60 + 20) });

test("an eta event updates the ETA without rendering the map again", async () => {
  const phone = await openTracking();
  phone.services.map.MapView.mockClear();
  await phone.emitSocketEvent("eta", createUpdate(2, 6));
  expect(await screen.findByText("6 min")).toBeOnTheScreen();
  expect(phone.services.map.MapView).not.toHaveBeenCalled();
});

test('shows "Location delayed" when the last position is 121 seconds old', async () => {
  await openTracking({ locationUpdatedAt: getTimeFromNow(-121) });
  expect(screen.getByText("Location delayed")).toBeOnTheScreen();
});

test("keeps a new position when an older one follows it", async () => {
  const phone = await openTracking({ locationUpdatedAt: getTimeFromNow(-121) });
  await phone.emitSocketEvent("eta", createUpdate(2, 6));
  await phone.emitSocketEvent("eta", createUpdate(1, 9));
  expect(await screen.findByText("6 min")).toBeOnTheScreen();
  expect(screen.queryByText("Location delayed")).toBeNull();
});

test.each([
  ["stale", "Stale estimate"],
  ["approximate", "Approximate"],
])("marks an ETA that is %s", async (etaQuality, expectedLabel) => {
  await openTracking({ etaQuality });
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("refetches the order when the socket reconnects", async () => {
  const phone = await openTracking();
  phone.api.records["/orders/order-1"] = { ...ORDER, paymentStatus: "paid" };
  await phone.emitSocketEvent("connect");
  expect(await screen.findByText("Paid")).toBeOnTheScreen();
});
