import { expect } from "vitest";
import { test } from "../test/serverTest.js";

test("docs/openapi.json matches the routes (`npm run build:openapi` updates it)", async ({ server }) => {
  await expect(`${JSON.stringify(server.app.swagger(), null, 1)}\n`).toMatchFileSnapshot("../../docs/openapi.json");
});
