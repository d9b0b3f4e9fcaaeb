import { registerSupportOrderRoutes } from "./orders/routes.js";
import { registerSupportTicketRoutes } from "./tickets/routes.js";

export function registerSupportRoutes(app, context) {
  registerSupportOrderRoutes(app, context);
  registerSupportTicketRoutes(app, context);
}
