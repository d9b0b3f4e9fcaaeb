import * as z from "zod";
import { ticketSchema } from "../../tickets/schemas.js";

export const queuedTicketSchema = ticketSchema.extend({ userName: z.string(), userVendorName: z.string().nullable() });

export const supportTicketSchema = queuedTicketSchema.extend({
  userId: z.string(),
  partnerId: z.string().nullable(),
  userPhone: z.string().nullable(),
  voucherLimitKobo: z.int(),
  hasConflictOfInterest: z.boolean(),
  allowedActions: z.array(z.string()),
});
