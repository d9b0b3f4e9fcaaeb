import { createGoodwillVoucherSchema, reasonSchema, TICKET_STATUSES, ticketMessageSchema } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema, searchTextSchema } from "../../../http/schemas.js";
import { createActor } from "../../orders/actors.js";
import { createMessageRoute } from "../../tickets/createMessageRoute.js";
import { messageSchema } from "../../tickets/schemas.js";
import { listMessages } from "../../tickets/ticketQueries.js";
import { createSupportActionRoute } from "../createSupportActionRoute.js";
import { queuedTicketSchema, supportTicketSchema } from "./schemas.js";
import { issueTicketVoucher, replyToTicket, resolveTicket } from "./ticketActions.js";
import { getSupportTicket, listQueuedTickets, searchTickets } from "./ticketQueries.js";

const ticketPageSchema = createPageSchema(queuedTicketSchema);

export function registerSupportTicketRoutes(app, context) {
  const config = { access: "support" };

  app.get("/support/tickets", {
    config,
    schema: {
      summary: "List the ticket queue",
      querystring: pageQuerySchema.extend({ status: z.enum(TICKET_STATUSES).default("open") }),
      response: { 200: ticketPageSchema.extend({ counts: z.object({ open: z.int(), waiting: z.int() }) }) },
    },
    handler: ({ query }) => listQueuedTickets(context, query),
  });

  app.get("/support/tickets/search", {
    config,
    schema: {
      summary: "Find tickets by order number or phone number",
      querystring: pageQuerySchema.extend({ query: searchTextSchema }),
      response: { 200: ticketPageSchema },
    },
    handler: ({ query }) => searchTickets(context, query),
  });

  app.get("/support/tickets/:id", {
    config,
    schema: { summary: "Get any ticket", params: idParamsSchema, response: { 200: supportTicketSchema } },
    handler: ({ user, params }) =>
      getSupportTicket(context, { ticketId: params.id, actor: createActor("support", user) }),
  });

  app.get("/support/tickets/:id/messages", {
    config,
    schema: {
      summary: "List any ticket's messages, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: ({ params, query }) => listMessages(context, { ...query, ticketId: params.id }),
  });

  app.post(
    "/support/tickets/:id/messages",
    createMessageRoute(context, {
      senderType: "agent",
      summary: "Reply, which sets the ticket to waiting",
      params: idParamsSchema,
      body: ticketMessageSchema,
      run: (transaction, { user, params }, message) =>
        replyToTicket(transaction, { ticketId: params.id, actor: createActor("support", user), message }),
    }),
  );

  app.post(
    "/support/tickets/:id/resolve",
    createSupportActionRoute(context, {
      summary: "Resolve a ticket",
      body: reasonSchema,
      run: (transaction, ticketId, input) => resolveTicket(transaction, { ...input, ticketId }),
    }),
  );

  app.post(
    "/support/tickets/:id/issue-voucher",
    createSupportActionRoute(context, {
      summary: "Give the ticket's customer a goodwill voucher",
      body: createGoodwillVoucherSchema(),
      run: (transaction, ticketId, input) => issueTicketVoucher(transaction, { ...input, ticketId }),
    }),
  );
}
