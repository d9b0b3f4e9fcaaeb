import { readFileSync } from "node:fs";
import { formatNaira } from "@kawo/domain";

const STYLESHEET = readFileSync(new URL("checkout.css", import.meta.url), "utf8");
const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

function renderPage(contentHtml) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test checkout</title>
    <link rel="icon" href="data:,">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><strong>Test checkout</strong> No real money moves</header>
    <main>${contentHtml}</main>
  </body>
</html>`;
}

export function renderCheckoutPage({ amount, email }) {
  return renderPage(`
    <section>
      <p>Amount due to Kawo</p>
      <h1>${formatNaira(amount)}</h1>
      <dl>
        <dt>Customer</dt>
        <dd>${escapeHtml(email)}</dd>
        <dt>Test card</dt>
        <dd>Visa •••• 4081</dd>
      </dl>
    </section>
    <form method="post">
      <button name="outcome" value="success">Pay</button>
      <button name="outcome" value="failed">Decline</button>
      <button name="outcome" value="abandoned">Abandon</button>
    </form>`);
}

export function renderMessagePage(title, message) {
  return renderPage(`<section><h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p></section>`);
}
