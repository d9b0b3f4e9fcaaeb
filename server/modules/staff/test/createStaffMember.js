import { createUser } from "../../../test/accountFixtures.js";

/** Returns a user who works for `vendor` and has switched to the vendor role. */
export async function createStaffMember(server, vendor, columns) {
  const user = await createUser(server, { name: "Kemi Bakare", ...columns });
  await vendor.owner.post("/vendor/staff", { email: user.email });
  await user.put("/me/active-role", { role: "vendor" });
  return user;
}
