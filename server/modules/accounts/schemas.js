import { ROLES } from "@kawo/domain";
import * as z from "zod";

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  activeRole: z.enum(ROLES),
  vendorId: z.string().nullable(),
  isVendorOwner: z.boolean(),
  createdAt: z.date(),
  deletionRequestedAt: z.date().nullable(),
});
