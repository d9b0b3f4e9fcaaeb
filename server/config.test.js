import { expect, test } from "vitest";
import { readProductionConfig } from "./config.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://kawo@database.example/kawo",
  PUBLIC_API_URL: "https://api.kawo.example/",
  GOOGLE_CLIENT_IDS: "android-id, ios-id",
  PAYSTACK_SECRET_KEY: "sk_test_example",
};

test("reads the required settings and applies defaults", () => {
  expect(readProductionConfig({ ...ENVIRONMENT, PORT: "" })).toMatchObject({
    port: 3000,
    publicApiUrl: "https://api.kawo.example",
    google: { clientIds: ["android-id", "ios-id"] },
    paystack: { baseUrl: "https://api.paystack.co" },
    commissionPercent: 15,
  });
});

test.each([
  [{ DATABASE_URL: "" }, "DATABASE_URL: is required"],
  [{ GOOGLE_CLIENT_IDS: " , " }, "GOOGLE_CLIENT_IDS: is required"],
  [{ PUBLIC_API_URL: "http://api.kawo.example" }, "PUBLIC_API_URL: must be an https:// URL"],
  [{ PAYSTACK_API_URL: "http://paystack.example" }, "PAYSTACK_API_URL: must be an https:// URL"],
  [{ PAYSTACK_SECRET_KEY: "pk_live_example" }, "PAYSTACK_SECRET_KEY: must start with sk_test_ or sk_live_"],
  [{ CALL_PROXY_NUMBERS: "02012345678" }, "PBX_SECRET: is required when CALL_PROXY_NUMBERS is set"],
])("refuses %o", (overrides, expectedMessage) => {
  expect(() => readProductionConfig({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});
