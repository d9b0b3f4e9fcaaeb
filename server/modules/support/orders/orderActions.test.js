import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createOnlineRider } from "../../../test/accountFixtures.js";
import { getOffer, getOrder, listRows } from "../../../test/orderFixtures.js";
import { test } from "../../../test/serverTest.js";
import {
  createSupportFixture,
  getSupportOrder,
  grantSupportRole,
  requestOrderAction,
} from "../test/supportFixtures.js";
import { ORDER_ACTIONS } from "./orderActions.js";

/** Passes the body schema of every action. */
const UNIVERSAL_BODY = {
  amountKobo: 100_00,
  bearer: "platform",
  bankReference: "GTB-20417",
  refundId: randomUUID(),
  isVendorPaid: true,
  isRiderPaid: true,
};

test.for([
  ["placed", ["cancel", "issueVoucher"]],
  ["assigned", ["cancel", "reassignRider", "issueVoucher"]],
  ["picked_up", ["deliver", "failDelivery", "issueVoucher"]],
  ["delivered", ["refund", "issueVoucher"]],
])("lists the actions on an order that is %s", async ([stage, allowedActions], { server }) => {
  expect(await getSupportOrder(await createSupportFixture(server, { stage }))).toMatchObject({ allowedActions });
});

test.for(["customer", "rider", "vendor"])("refuses every action by the order's %s", async (role, { server }) => {
  const { order, customer, rider, vendor } = await createSupportFixture(server);
  const agent = { customer, rider, vendor: vendor.owner }[role];
  await grantSupportRole(server, agent);
  for (const path of Object.keys(ORDER_ACTIONS)) {
    const response = await requestOrderAction({ agent, order }, path, UNIVERSAL_BODY);
    expect(response, path).toMatchObject({ statusCode: 403, body: { code: "conflict_of_interest" } });
  }
});

test("a cancellation refunds an online payment", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "preparing" });
  await requestOrderAction(fixture, "cancel");
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled", refundedKobo: 5_262_50 });
});

test("refuses a cancellation after pickup", async ({ server }) => {
  const response = await requestOrderAction(await createSupportFixture(server, { stage: "picked_up" }), "cancel");
  expect(response).toMatchObject({ statusCode: 409, body: { message: "This order has already been picked up." } });
});

test("a reassigned order is offered to another rider", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "assigned" });
  const otherRider = await createOnlineRider(server);
  await requestOrderAction(fixture, "reassign-rider");
  await server.runPeriodicTasks();
  expect(await getOffer(otherRider)).toMatchObject({ payKobo: 800_00 });
});

test.for([
  ["reassign-rider", "assigned"],
  ["deliver", "picked_up"],
  ["fail", "picked_up"],
])("%s tells the rider why", async ([path, stage], { server }) => {
  const fixture = await createSupportFixture(server, { stage });
  await requestOrderAction(fixture, path);
  await expect
    .poll(() => fixture.rider.socket.listPayloads("notification").at(-1))
    .toMatchObject({ role: "rider", body: "Agreed by phone" });
});

test("refuses to deliver a cash order without the cash confirmation", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up", paymentMethod: "cash" });
  expect(await requestOrderAction(fixture, "deliver")).toMatchObject({ body: { code: "cash_not_confirmed" } });
});

test("delivers a cash order with the cash confirmation", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up", paymentMethod: "cash" });
  await requestOrderAction(fixture, "deliver", { cashCollectedKobo: 5_262_50 });
  expect(await getOrder(fixture)).toMatchObject({ status: "delivered", paymentStatus: "cash_collected" });
});

test("the rider can deliver after the code is unlocked", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up" });
  await server.database.updateTable("orders").set({ wrongCodeCount: 5 }).execute();
  await requestOrderAction(fixture, "unlock-code");
  await fixture.rider.post(`/rider/jobs/${fixture.order.id}/deliver`, { deliveryCode: fixture.order.deliveryCode });
  expect(await getOrder(fixture)).toMatchObject({ status: "delivered" });
});

test("restores cash after a refused cash order", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up", paymentMethod: "cash" });
  await requestOrderAction(fixture, "fail", { isCashRefused: true });
  expect(await requestOrderAction(fixture, "restore-cash")).toMatchObject({ statusCode: 204 });
  expect(await getSupportOrder(fixture)).toMatchObject({ customer: { isCashDisabled: false } });
});

test.for([
  [5_000_00, 1],
  [5_000_01, 0],
])("a request for a voucher of %d kobo creates %d", async ([amountKobo, voucherCount], { server }) => {
  await requestOrderAction(await createSupportFixture(server, { stage: "placed" }), "issue-voucher", { amountKobo });
  expect(await listRows(server, "vouchers")).toHaveLength(voucherCount);
});
