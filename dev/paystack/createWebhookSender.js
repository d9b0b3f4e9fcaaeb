import { createHmac } from "node:crypto";

const DELIVERY_TIMEOUT_MS = 30_000;

/** Signs and delivers webhooks. A webhook is the request body, `{ event, data }`. */
export function createWebhookSender(secretKey) {
  const heldWebhooks = [];
  let isHolding = false;
  let webhookUrl = null;

  function setWebhookUrl(url) {
    webhookUrl = url;
  }

  /** Queues later webhooks instead of delivering them, until `reset`. */
  function holdWebhooks() {
    isHolding = true;
  }

  /** Empties the queue and returns its webhooks, oldest first. */
  function takeHeldWebhooks() {
    return heldWebhooks.splice(0);
  }

  /** Delivers `webhook` even while holding, and returns the receiver's `{ statusCode }`. */
  async function sendWebhook(webhook, { signature } = {}) {
    if (!webhookUrl) throw new Error("sendWebhook requires a URL from setWebhookUrl");
    const body = JSON.stringify(webhook);
    const response = await fetch(webhookUrl, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        "x-paystack-signature": signature ?? createHmac("sha512", secretKey).update(body).digest("hex"),
      },
      body,
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return { statusCode: response.status };
  }

  async function publishWebhook(webhook) {
    if (isHolding) {
      heldWebhooks.push(webhook);
    } else if (webhookUrl) {
      // A payment succeeds whether or not the merchant's server is reachable.
      await sendWebhook(webhook).catch((error) => {
        console.warn(`Fake Paystack could not deliver ${webhook.event} to ${webhookUrl}: ${error.message}`);
      });
    }
  }

  function reset() {
    isHolding = false;
    heldWebhooks.length = 0;
  }

  return { setWebhookUrl, holdWebhooks, takeHeldWebhooks, sendWebhook, publishWebhook, reset };
}
