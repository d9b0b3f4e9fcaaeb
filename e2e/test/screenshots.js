import path from "node:path";
import { createTestIdToken } from "@kawo/dev/accounts.js";
import { DEMO_AGENT, DEMO_CUSTOMER, DEMO_OWNER, DEMO_RIDER } from "@kawo/dev/seed/demoData.js";
import { seedDatabase } from "@kawo/dev/seed/seedDatabase.js";
import { POINTS } from "@kawo/server/test/accountFixtures.js";
import { createTestClient } from "@kawo/server/test/createTestClient.js";
import { expect } from "./fixtures.js";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../screenshots");
// The last size is the one that the page keeps.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const DRAWING_DELAY_MS = 400;
const LARGE_TEXT_FACTOR = 1.3;

/** Runs in the page. Stands in for a phone's font-size setting, which a browser does not have. */
function scaleText(factor) {
  const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
  const textElements = elements.filter((element) => element.ariaHidden !== "true");
  const sizes = textElements.map((element) => {
    const { fontSize, lineHeight } = window.getComputedStyle(element);
    return { fontSize: `${parseFloat(fontSize) * factor}px`, lineHeight: `${parseFloat(lineHeight) * factor}px` };
  });
  textElements.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

/** Saves the page at each size and with text at 130%, once its spinners and toasts have gone. */
export async function saveScreenshot(page, name) {
  await expect(page.getByRole("progressbar").or(page.getByRole("status"))).toHaveCount(0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(DRAWING_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${viewport.width}x${viewport.height}`, `${name}.png`) });
  }
  await page.evaluate(scaleText, LARGE_TEXT_FACTOR);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, "large-text", `${name}.png`) });
  await page.evaluate(scaleText, 1 / LARGE_TEXT_FACTOR);
}

async function signInAccount(server, account) {
  const { token, user } = await createTestClient(server).post("/auth/google", { idToken: createTestIdToken(account) });
  return { ...user, ...createTestClient(server, token) };
}

/** Seeds the demo data and returns its `customer`, `vendor`, online `rider` and `agent`, shaped like the fixtures. */
export async function seedDemo(server) {
  await seedDatabase(server.context);
  const accounts = [DEMO_CUSTOMER, DEMO_OWNER, DEMO_RIDER, DEMO_AGENT];
  const [customer, owner, rider, agent] = await Promise.all(accounts.map((account) => signInAccount(server, account)));
  const [address] = await customer.get("/addresses");
  const { rows: items } = await customer.get(`/vendors/${owner.vendorId}/items`);
  const [item] = items
    .filter(({ options, inStock }) => inStock && options.every((group) => group.minCount === 0))
    .sort((a, b) => b.priceKobo - a.priceKobo);

  const socket = await rider.connectSocket();
  await rider.post("/rider/online", POINTS.nearVendor);
  return {
    customer: { ...customer, address },
    vendor: { id: owner.vendorId, owner, item },
    rider: { ...rider, socket },
    agent,
  };
}
