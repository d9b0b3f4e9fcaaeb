import { openAuthSessionAsync } from "expo-web-browser";
import { createPaymentSheet } from "./paymentSheet.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: "success" })) }));

const CHECKOUT_URL = "https://checkout.kawo.test/access-code";

test("opens the checkout with the app's return URL", async () => {
  await createPaymentSheet().open(CHECKOUT_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, "kawo://payment-return", expect.anything());
});

test.each(["success", "cancel", "dismiss"])("resolves without a result when the browser reports %s", async (type) => {
  openAuthSessionAsync.mockResolvedValueOnce({ type });

  expect(await createPaymentSheet().open(CHECKOUT_URL)).toBeUndefined();
});

test("opens one session for two concurrent calls", async () => {
  const paymentSheet = createPaymentSheet();

  await Promise.all([paymentSheet.open(CHECKOUT_URL), paymentSheet.open(CHECKOUT_URL)]);

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

test("opens a new session after the previous one closed", async () => {
  const paymentSheet = createPaymentSheet();
  await paymentSheet.open(CHECKOUT_URL);

  await paymentSheet.open(CHECKOUT_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
});
