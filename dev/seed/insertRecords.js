import { createPolygon } from "@kawo/domain";
import { createGrantChanges } from "@kawo/server/modules/accounts/changeRoles.js";
import { findAreaName } from "@kawo/server/modules/geocoding/findAreaName.js";
import { getTestAuthId } from "../accounts.js";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const createBankAccount = (accountName) => ({ bankName: "Zenith Bank", accountNumber: "0123456789", accountName });

export function insertRow({ database }, table, values) {
  return database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}

export function insertUser(context, user) {
  return insertRow(context, "users", { authId: getTestAuthId(user.email), createdAt: context.clock.now(), ...user });
}

export async function insertAddress(context, address) {
  const area = await findAreaName(context, address);
  return insertRow(context, "addresses", { area, isDefault: true, createdAt: context.clock.now(), ...address });
}

async function grantActiveRole({ database }, user, role, vendorId) {
  await database
    .updateTable("users")
    .set({ ...createGrantChanges(role, vendorId), activeRole: role })
    .where("id", "=", user.id)
    .execute();
}

/** Inserts an approved vendor. `hours` applies to every weekday, and each of `zones` has `{ lat, lng }` vertices. */
export async function insertVendor(context, { owner, hours, zones, ...columns }) {
  const vendor = await insertRow(context, "vendors", {
    ownerId: owner.id,
    area: await findAreaName(context, columns),
    phone: owner.phone,
    cacNumber: "RC1234567",
    licenceNumber: columns.category === "pharmacy" ? "PCN-LAG-20417" : null,
    bankAccount: createBankAccount(columns.name),
    status: "active",
    createdAt: context.clock.now(),
    ...columns,
  });
  const vendorId = vendor.id;
  await grantActiveRole(context, owner, "vendor", vendorId);

  if (hours) {
    const openingHours = WEEKDAYS.map((weekday) => ({ ...hours, vendorId, weekday }));
    await context.database.insertInto("openingHours").values(openingHours).execute();
  }
  for (const { vertices, ...zone } of zones) {
    await insertRow(context, "zones", { ...zone, vendorId, polygon: createPolygon(vertices) });
  }
  return vendor;
}

export function insertPromotion(context, promotion) {
  const now = context.clock.now();
  return insertRow(context, "promotions", { startsAt: now, createdAt: now, ...promotion });
}

/** Makes `user` an approved rider. */
export async function insertRider(context, { user, ...columns }) {
  await grantActiveRole(context, user, "rider");
  return insertRow(context, "riders", {
    userId: user.id,
    vehicle: "bike",
    plateNumber: "KJA 482 QL",
    licenceNumber: "LAG12345AA01",
    bankAccount: createBankAccount(user.name),
    status: "active",
    createdAt: context.clock.now(),
    ...columns,
  });
}
