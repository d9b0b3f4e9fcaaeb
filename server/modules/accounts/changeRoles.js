import { sql } from "kysely";
import { publishAccountChange } from "./publishAccountChange.js";

/** Returns the changes to a user's row that add `role`. The "vendor" role needs a `vendorId`. */
export function createGrantChanges(role, vendorId) {
  return { roles: sql`array_append(array_remove(roles, ${role}), ${role})`, vendorId };
}

/** Returns the changes to a user's row that remove `role`. */
export function createRevokeChanges(role) {
  return {
    roles: sql`array_remove(roles, ${role})`,
    activeRole: sql`case when active_role = ${role} then 'customer' else active_role end`,
    ...(role === "vendor" && { vendorId: null }),
  };
}

async function updateRoles(context, userId, changes) {
  await context.database.updateTable("users").set(changes).where("id", "=", userId).execute();
  publishAccountChange(context, [userId]);
}

/** Adds a role, which reaches the user's app at once. */
export function grantRole(context, { userId, role, vendorId }) {
  return updateRoles(context, userId, createGrantChanges(role, vendorId));
}

export function revokeRole(context, { userId, role }) {
  return updateRoles(context, userId, createRevokeChanges(role));
}
