import { RequestError } from "../../http/errors.js";
import { recordCharge } from "./recordCharge.js";
import { recordDispute } from "./recordDispute.js";
import { verifyTransactionRefunds } from "./verifyRefunds.js";

// Paystack redirects to HTTPS addresses only, so this page forwards to the app. Opening it confirms nothing.
const RETURN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=kawo://payment-return">
<title>Back to Kawo</title>
<body style="font-family: sans-serif; text-align: center; padding: 30vh 24px 0">
<a href="kawo://payment-return"
  style="background: #d14300; color: #fff; padding: 18px 32px; border-radius: 27px; text-decoration: none">Back to Kawo</a>
</body>
</html>`;

async function handleWebhook(context, { body, headers }) {
  const webhook = context.paystack.parseWebhook(body ?? Buffer.alloc(0), headers["x-paystack-signature"]);
  if (!webhook) throw new RequestError(401, "invalid_signature", "x-paystack-signature does not match the body.");
  if (webhook.type === "charge") await recordCharge(context, webhook.charge);
  if (webhook.type === "refund") await verifyTransactionRefunds(context, webhook.transactionReference);
  if (webhook.type === "dispute") await recordDispute(context, webhook.dispute);
  return {};
}

/** The two routes that Paystack calls or redirects to. */
export function registerPaystackRoutes(app, context) {
  app.register(async (webhookScope) => {
    // The signature covers the raw bytes.
    webhookScope.removeAllContentTypeParsers();
    webhookScope.addContentTypeParser("application/json", { parseAs: "buffer" }, async (request, body) => body);

    webhookScope.post("/webhooks/paystack", {
      config: { access: "public", rateLimit: false },
      schema: { summary: "Receive a Paystack event, signed in x-paystack-signature" },
      handler: (request) => handleWebhook(context, request),
    });
  });

  app.get("/payments/return", {
    config: { access: "public", rateLimit: false },
    schema: { summary: "Forward from Paystack's checkout to the app", produces: ["text/html"] },
    handler: async (request, reply) => {
      reply.type("text/html; charset=utf-8");
      return RETURN_PAGE;
    },
  });
}
