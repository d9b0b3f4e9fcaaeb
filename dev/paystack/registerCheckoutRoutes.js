import formBody from "@fastify/formbody";
import { renderCheckoutPage, renderMessagePage } from "./checkoutPages.js";

const outcomeBodySchema = {
  type: "object",
  required: ["outcome"],
  properties: { outcome: { enum: ["success", "failed", "abandoned"] } },
};

function getRedirectUrl({ status, reference, callbackUrl, metadata }) {
  if (status === "abandoned") return metadata?.cancel_action ?? null;
  if (!callbackUrl) return null;
  const url = new URL(callbackUrl);
  url.searchParams.set("trxref", reference);
  url.searchParams.set("reference", reference);
  return url.href;
}

export async function registerCheckoutRoutes(app, { account }) {
  await app.register(formBody);
  app.decorateRequest("transaction", null);

  app.addHook("preHandler", async (request, reply) => {
    reply.type("text/html; charset=utf-8").header("cache-control", "no-store");
    request.transaction = account.listTransactions().find(({ accessCode }) => accessCode === request.params.accessCode);
    if (!request.transaction) {
      return reply.code(404).send(renderMessagePage("Checkout not found", "Close this page and try paying again."));
    }
  });

  app.get("/checkout/:accessCode", async ({ transaction }) => {
    if (transaction.paidAt) return renderMessagePage("Already paid", "Close this page to return to your order.");
    return renderCheckoutPage(transaction);
  });

  app.post("/checkout/:accessCode", { schema: { body: outcomeBodySchema } }, async ({ transaction, body }, reply) => {
    if (!transaction.paidAt) await account.completeCheckout(transaction.reference, body.outcome);
    const redirectUrl = getRedirectUrl(transaction);
    if (!redirectUrl) return renderMessagePage("Checkout finished", "Close this page to return to your order.");
    return reply.redirect(redirectUrl, 303);
  });
}
