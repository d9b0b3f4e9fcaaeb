import { staffMemberSchema } from "@kawo/domain";
import * as z from "zod";
import { idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { userSchema } from "../accounts/schemas.js";
import { addStaffMember } from "./addStaffMember.js";
import { listStaff } from "./listStaff.js";
import { leaveVendor, removeStaffMember } from "./removeStaffMember.js";

const staffListSchema = z.array(userSchema.pick({ id: true, name: true, email: true, isVendorOwner: true }));

export function registerStaffRoutes(app, context) {
  const config = { access: "vendorOwner" };

  app.get("/vendor/staff", {
    config,
    schema: { summary: "List the shop's owner and staff", response: { 200: staffListSchema } },
    handler: ({ user }) => listStaff(context, user.vendorId),
  });

  app.post("/vendor/staff", {
    config,
    schema: { summary: "Add a user to the staff by email", body: staffMemberSchema, response: noContentResponse },
    handler: async ({ user, body }, reply) => {
      await addStaffMember(context, { vendorId: user.vendorId, email: body.email });
      reply.status(204);
    },
  });

  app.delete("/vendor/staff/:id", {
    config,
    schema: { summary: "Remove a staff member", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await removeStaffMember(context, { vendorId: user.vendorId, userId: params.id });
      reply.status(204);
    },
  });

  app.post("/vendor/staff/leave", {
    config: { access: "vendorStaff" },
    schema: { summary: "Leave the shop's staff", response: noContentResponse },
    handler: async ({ user }, reply) => {
      await leaveVendor(context, { vendorId: user.vendorId, userId: user.id });
      reply.status(204);
    },
  });
}
