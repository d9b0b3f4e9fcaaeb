import { runInTransaction } from "@kawo/server/database/runInTransaction.js";
import { issueVoucher } from "@kawo/server/modules/loyalty/vouchers.js";
import {
  DEMO_ADDRESS,
  DEMO_AGENT,
  DEMO_CUSTOMER,
  DEMO_RIDER,
  readDemoVendors,
  SIMULATED_ADDRESS,
  SIMULATED_CUSTOMER,
  SIMULATED_RIDERS,
} from "./demoData.js";
import { insertAddress, insertRider, insertUser } from "./insertRecords.js";
import { seedApplications } from "./seedApplications.js";
import { seedVendor } from "./seedVendor.js";

async function seedRecords(transaction) {
  let userCount = 0;
  function seedUser(user) {
    userCount += 1;
    return insertUser(transaction, { ...user, phone: `+234801555${String(userCount).padStart(4, "0")}` });
  }

  const customer = await seedUser(DEMO_CUSTOMER);
  await insertAddress(transaction, { ...DEMO_ADDRESS, userId: customer.id });
  await issueVoucher(transaction, { userId: customer.id, type: "fixed", value: 500_00 });
  await insertAddress(transaction, { ...SIMULATED_ADDRESS, userId: (await seedUser(SIMULATED_CUSTOMER)).id });
  await seedUser({ ...DEMO_AGENT, roles: ["customer", "support"], activeRole: "support" });

  await insertRider(transaction, { user: await seedUser(DEMO_RIDER) });
  for (const { email, name, plateNumber } of SIMULATED_RIDERS) {
    await insertRider(transaction, { user: await seedUser({ email, name }), plateNumber });
  }
  for (const vendor of readDemoVendors()) {
    await seedVendor(transaction, { ...vendor, owner: await seedUser(vendor.owner) });
  }
  await seedApplications(transaction, seedUser);
}

/** Inserts the demo accounts and vendors, unless the database already has a user. */
export async function seedDatabase(context) {
  const existingUser = await context.database.selectFrom("users").select("id").limit(1).executeTakeFirst();
  if (!existingUser) await runInTransaction(context, seedRecords);
}
