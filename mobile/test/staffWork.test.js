import { screen, waitFor } from "@testing-library/react-native";
import { createTestPhone } from "./createTestPhone.js";
import { createOffer, createPage, getTimeFromNow, ORDER, RIDER_STATUS, RIDER_USER, VENDOR_USER } from "./records.js";

function createRiderPhone(statusOverrides) {
  return createTestPhone({ records: { "/me": RIDER_USER, "/rider/status": { ...RIDER_STATUS, ...statusOverrides } } });
}

test("an online rider without a job sends no location", async () => {
  const { services } = await createRiderPhone();
  await screen.findByText("Waiting for a job");
  expect(services.location.startTracking).not.toHaveBeenCalled();
});

test("location updates stop when the job ends", async () => {
  const phone = await createRiderPhone({ job: ORDER });
  const { startTracking, stopTracking } = phone.services.location;
  await waitFor(() => expect(startTracking).toHaveBeenCalled());
  phone.api.records["/rider/status"] = RIDER_STATUS;
  await phone.emitSocketEvent("order:status", { orderId: ORDER.id, status: "delivered" });
  await waitFor(() => expect(stopTracking).toHaveBeenCalledTimes(1));
});

test("a job resumes after a cold start with no network, with its actions disabled", async () => {
  const phone = await createRiderPhone({ job: { ...ORDER, status: "ready", allowedActions: ["pickUp"] } });
  await screen.findByRole("button", { name: "Picked Up" });
  await phone.restartOffline();
  expect(await screen.findByRole("button", { name: "Picked Up" })).toBeDisabled();
  await waitFor(() => expect(phone.services.location.startTracking).toHaveBeenCalledTimes(2));
});

test("an offer stops ringing when it expires, without an event", async () => {
  const phone = await createRiderPhone();
  await screen.findByText("Waiting for a job");
  phone.api.records["/rider/status"] = { ...RIDER_STATUS, offer: createOffer(1) };
  await phone.emitSocketEvent("offer", { offerId: "offer-1", status: "open" });
  await waitFor(() => expect(phone.services.alertSound.stop).toHaveBeenCalledTimes(1));
});

test("order:new shows the order and sounds the vendor's alert", async () => {
  const phone = await createTestPhone({ records: { "/me": VENDOR_USER, "/vendor/orders": createPage([]) } });
  await screen.findByText("No new orders");
  const order = {
    ...ORDER,
    status: "placed",
    rider: null,
    allowedActions: ["accept"],
    deadlineAt: getTimeFromNow(300),
  };
  phone.api.records["/vendor/orders"] = createPage([order]);
  await phone.emitSocketEvent("order:new", { orderId: ORDER.id });
  expect(await screen.findByText("#K7M2QX")).toBeOnTheScreen();
  expect(phone.services.alertSound.start).toHaveBeenCalledTimes(1);
});
