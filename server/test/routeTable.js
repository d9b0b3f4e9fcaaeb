import { randomUUID } from "node:crypto";
import { insertPromotion, insertRow } from "@kawo/dev/seed/insertRecords.js";
import { createSquareVertices, createStaffMember, createSupportAgent, POINTS } from "./accountFixtures.js";
import { createOrderFixture } from "./orderFixtures.js";

/** Lists every OpenAPI route as `{ name, method, path, access, pathFields, queryFields, bodyFields }`. */
export function listRoutes(server) {
  return Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody, "x-access": access }]) => {
      const bodySchema = requestBody?.content["application/json"]?.schema;
      const variants = bodySchema?.oneOf ?? bodySchema?.anyOf ?? [bodySchema];
      const listFields = (location) =>
        parameters.filter((parameter) => parameter.in === location).map((parameter) => parameter.name);
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        path,
        access,
        pathFields: listFields("path"),
        queryFields: listFields("query"),
        bodyFields: Object.keys(variants[0]?.properties ?? {}),
      };
    }),
  );
}

// For a field whose name has other valid values on another route.
const FIELD_VALUES_BY_ROUTE = { "GET /support/orders": { state: "live" } };

/** A valid value for each required request field, by name. */
function createFieldValues({ customer, vendor, order }) {
  return {
    ...POINTS.home,
    addressId: customer.address.id,
    addressLine: "1 Market Road",
    amountKobo: 100_00,
    bankAccount: { bankName: "Zenith Bank", accountNumber: "0123456789", accountName: "Ngozi Eze" },
    bankReference: "TRF-0001",
    bearer: "platform",
    body: "Hello",
    cacNumber: "RC1234567",
    category: "store",
    deliveryCode: order.deliveryCode,
    deliveryFeeKobo: 500_00,
    direction: "up",
    distanceKm: 2,
    email: customer.email,
    expectedTotalKobo: order.totalKobo,
    inStock: true,
    isFavourite: true,
    isOpenOverride: true,
    isRiderPaid: false,
    isVendorPaid: false,
    label: "Work",
    licenceNumber: "LAG12345AA01",
    line: "1 Market Road",
    lineId: order.lines[0].id,
    lines: [{ itemId: vendor.item.id, quantity: 1 }],
    list: "vendor",
    logoId: null,
    minutes: 10,
    name: "Ngozi",
    openingHours: [{ weekday: 1, opens: "08:00", closes: "20:00" }],
    orderId: order.id,
    paymentMethod: "cash",
    phone: "08012345678",
    plateNumber: "KJA 482 QL",
    prepMinutes: 20,
    priceKobo: 500_00,
    query: "rice",
    rating: 5,
    reason: "A reason",
    recordedAt: order.createdAt,
    refundId: randomUUID(),
    rewardId: "voucher500",
    role: "customer",
    sectionId: vendor.section.id,
    size: "list",
    startDate: "2027-02-01",
    state: "active",
    type: "percent",
    value: 10,
    vehicle: "bike",
    vendorId: vendor.id,
    vertices: createSquareVertices(POINTS.vendor, 0.01),
  };
}

/** Creates one of every resource. Returns the user for each access rule, the id for each collection, and field values. */
export async function createRouteScenario(server) {
  const fixture = await createOrderFixture(server, { stage: "assigned" });
  const { customer, vendor, rider, order } = fixture;
  const findId = async (table, column, value) =>
    (await server.database.selectFrom(table).select("id").where(column, "=", value).executeTakeFirst()).id;

  const staff = await createStaffMember(server, vendor);
  await insertPromotion(server, { vendorId: vendor.id, code: "WELCOME", type: "percent", value: 10 });
  const photo = await insertRow(server, "photos", {
    vendorId: vendor.id,
    listImage: Buffer.from("list"),
    detailImage: Buffer.from("detail"),
    createdAt: server.clock.now(),
  });
  await customer.post("/tickets", { role: "customer", body: "Hello" });

  return {
    users: {
      signedIn: customer,
      customer,
      vendorStaff: staff,
      vendorOwner: vendor.owner,
      rider,
      support: await createSupportAgent(server),
    },
    idsByCollection: {
      addresses: customer.address.id,
      customers: customer.id,
      items: vendor.item.id,
      jobs: order.id,
      offers: await findId("offers", "orderId", order.id),
      orders: order.id,
      partners: vendor.id,
      photos: photo.id,
      promotions: await findId("promotions", "vendorId", vendor.id),
      sections: vendor.section.id,
      staff: staff.id,
      tickets: await findId("tickets", "userId", customer.id),
      vendors: vendor.id,
      zones: await findId("zones", "vendorId", vendor.id),
    },
    fieldValues: createFieldValues(fixture),
  };
}

/** Sends a valid request for `route` on the scenario's resources. `overrides` replace its fields' values. */
export function requestRoute(client, route, { idsByCollection, fieldValues }, overrides) {
  const collection = /([a-z]+)\/\{id\}/.exec(route.path)?.[1];
  const values = {
    ...fieldValues,
    ...FIELD_VALUES_BY_ROUTE[route.name],
    id: idsByCollection[collection],
    ...overrides,
  };
  const pickFields = (names) =>
    Object.fromEntries(names.filter((name) => name in values).map((name) => [name, values[name]]));

  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(values[name]).toWellFormed()));
  const body = route.bodyFields.length > 0 ? pickFields(route.bodyFields) : undefined;
  return client.request(route.method, `${path}?${new URLSearchParams(pickFields(route.queryFields))}`, body);
}
