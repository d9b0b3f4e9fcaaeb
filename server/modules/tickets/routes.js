import { idSchema, newTicketSchema, ticketMessageSchema } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema, idParamsSchema, noContentResponse, pageQuerySchema } from "../../http/schemas.js";
import { continueTicket } from "./continueTicket.js";
import { createMessageRoute } from "./createMessageRoute.js";
import { markTicketRead } from "./markTicketRead.js";
import { openTicket } from "./openTicket.js";
import { messageSchema, ticketSchema } from "./schemas.js";
import { countUnreadMessages, getUserTicket, listMessages, listUserTickets } from "./ticketQueries.js";
import { findUnresolvedTicket, lockTicket } from "./ticketRows.js";

export function registerTicketRoutes(app, context) {
  const config = { access: "signedIn" };

  app.get("/tickets", {
    config,
    schema: {
      summary: "List the user's tickets, latest message first",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(ticketSchema) },
    },
    handler: ({ user, query }) => listUserTickets(context, { ...query, userId: user.id }),
  });

  app.get("/tickets/unread-count", {
    config,
    schema: { summary: "Count the user's unread messages", response: { 200: z.object({ unreadCount: z.int() }) } },
    handler: ({ user }) => countUnreadMessages(context, user.id),
  });

  app.get("/tickets/unresolved", {
    config,
    schema: {
      summary: "Find the user's unresolved ticket for an order",
      querystring: z.object({ orderId: idSchema }),
      response: { 200: z.object({ ticketId: z.string().nullable() }) },
    },
    handler: async ({ user, query }) => {
      const ticket = await findUnresolvedTicket(context, { ...query, userId: user.id });
      return { ticketId: ticket?.id ?? null };
    },
  });

  app.get("/tickets/:id", {
    config,
    schema: { summary: "Get a ticket", params: idParamsSchema, response: { 200: ticketSchema } },
    handler: ({ user, params }) => getUserTicket(context, { userId: user.id, ticketId: params.id }),
  });

  app.get("/tickets/:id/messages", {
    config,
    schema: {
      summary: "List a ticket's messages, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: async ({ user, params, query }) => {
      const ticket = await getUserTicket(context, { userId: user.id, ticketId: params.id });
      return listMessages(context, { ...query, ticketId: ticket.id });
    },
  });

  app.post(
    "/tickets",
    createMessageRoute(context, {
      senderType: "user",
      summary: "Open a ticket with its first message, or continue the unresolved one for the order",
      body: newTicketSchema,
      run: (transaction, { user, body: { role, orderId } }, message) =>
        openTicket(transaction, { user, role, orderId, message }),
    }),
  );

  app.post(
    "/tickets/:id/messages",
    createMessageRoute(context, {
      senderType: "user",
      summary: "Send a message, which sets the ticket to open",
      params: idParamsSchema,
      body: ticketMessageSchema,
      run: async (transaction, { user, params }, message) =>
        continueTicket(transaction, await lockTicket(transaction, { id: params.id, userId: user.id }), message),
    }),
  );

  app.post("/tickets/:id/read", {
    config,
    schema: { summary: "Mark a ticket's messages as read", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await markTicketRead(context, { userId: user.id, ticketId: params.id });
      reply.status(204);
    },
  });
}
