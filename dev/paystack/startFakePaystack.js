import Fastify from "fastify";
import { createFailureInjector } from "./createFailureInjector.js";
import { createMerchantAccount } from "./createMerchantAccount.js";
import { createWebhookSender } from "./createWebhookSender.js";
import { registerApiRoutes } from "./registerApiRoutes.js";
import { registerCheckoutRoutes } from "./registerCheckoutRoutes.js";

const SECRET_KEY = "sk_test_fake";

/**
 * Starts an in-memory Paystack API and checkout page, and returns the controls that tests drive it with.
 * `publicHost` is the host name in authorization URLs, for a phone on the LAN. With `refundDelayMs`, a pending refund
 * becomes processed after that delay; without it, only `settleRefund` changes a refund.
 */
export async function startFakePaystack({ host = "127.0.0.1", port = 0, publicHost, refundDelayMs } = {}) {
  const { publishWebhook, reset: resetWebhooks, ...webhookControls } = createWebhookSender(SECRET_KEY);
  const account = createMerchantAccount({ publishWebhook, refundDelayMs });
  const failureInjector = createFailureInjector();
  // An injected timeout leaves its connection open, which would otherwise block close().
  const app = Fastify({ forceCloseConnections: true });

  const apiHost = host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host;
  const getOrigin = (hostname) => `http://${hostname}:${app.server.address().port}`;
  const getCheckoutUrl = (accessCode) => `${getOrigin(publicHost ?? apiHost)}/checkout/${accessCode}`;

  app.register(registerApiRoutes, { account, failureInjector, secretKey: SECRET_KEY, getCheckoutUrl });
  app.register(registerCheckoutRoutes, { account });
  await app.listen({ host, port });

  /** Clears records, held webhooks and failures. The webhook URL stays. */
  function reset() {
    account.reset();
    resetWebhooks();
    failureInjector.clearFailures();
  }

  async function close() {
    await app.close();
    reset();
  }

  return {
    url: getOrigin(apiHost),
    secretKey: SECRET_KEY,
    ...webhookControls,
    completeCheckout: account.completeCheckout,
    settleRefund: account.settleRefund,
    reportDispute: account.reportDispute,
    failRequests: failureInjector.failRequests,
    clearFailures: failureInjector.clearFailures,
    listTransactions: () => structuredClone(account.listTransactions()),
    listRefunds: () => structuredClone(account.listRefunds()),
    getBalanceKobo: account.getBalanceKobo,
    reset,
    close,
  };
}
