import { sql } from "kysely";

async function updateRoles({ database, realtime }, userId, changes) {
  await database.updateTable("users").set(changes).where("id", "=", userId).execute();
  realtime.emitToUsers([userId], "account:updated", {});
}

/** Adds a role, which reaches the user's app at once. The "vendor" role needs a `vendorId`. */
export function grantRole(context, { userId, role, vendorId }) {
  return updateRoles(context, userId, { roles: sql`array_append(array_remove(roles, ${role}), ${role})`, vendorId });
}

export function revokeRole(context, { userId, role }) {
  return updateRoles(context, userId, {
    roles: sql`array_remove(roles, ${role})`,
    activeRole: sql`case when active_role = ${role} then 'customer' else active_role end`,
    ...(role === "vendor" && { vendorId: null }),
  });
}
