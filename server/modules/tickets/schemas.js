import { TICKET_ROLES, TICKET_STATUSES } from "@kawo/domain";
import * as z from "zod";
import { sharedOrderSchema } from "../orders/schemas.js";

export const ticketSchema = z.object({
  id: z.string(),
  role: z.enum(TICKET_ROLES),
  subject: z.string(),
  isSystemAlert: z.boolean(),
  status: z.enum(TICKET_STATUSES),
  orderId: z.string().nullable(),
  orderNumber: z.string().nullable(),
  orderStatus: sharedOrderSchema.shape.status.nullable(),
  preview: z.string().nullable(),
  unreadCount: z.int(),
  statusChangedAt: z.date(),
  lastMessageAt: z.date(),
});

export const messageSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  senderType: z.enum(["user", "agent", "system"]),
  firstName: z.string().nullable(),
  body: z.string(),
  createdAt: z.date(),
});
