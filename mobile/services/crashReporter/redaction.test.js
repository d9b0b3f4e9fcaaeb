import { redactBreadcrumb, redactEvent } from "./redaction.js";

const SESSION_TOKEN = "q3Zr8vN1xK_p0LmT7yWc-5HbJd2GfAeU9sRiOo4XnVk";
const ORDER_URL = "https://api.kawo.test/orders/3f2b8c1e-1234-4abc-9876-123456789012";
const STACK_FRAME = { filename: "app:///index.android.bundle", function: "submitCode", lineno: 1, colno: 2093 };

function createEventFixture() {
  return {
    event_id: "fc6d8c0c43fc4630ad850ee518f1b9d0",
    release: "ng.kawo.app@1.0.0+1000",
    debug_meta: { images: [{ type: "sourcemap", debug_id: "0a1b2c3d-1111-4222-8333-444455556666" }] },
    user: { email: "amaka@kawo.test", ip_address: "203.0.113.7" },
    exception: {
      values: [{ type: "Error", value: "Code 0482 refused for +2348012345678", stacktrace: { frames: [STACK_FRAME] } }],
    },
    request: { url: ORDER_URL, headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
    contexts: {
      device: { model: "TECNO 2024", memory_size: 2_000_000_000 },
      state: { session: { token: SESSION_TOKEN }, order: { deliveryCode: "0482", status: "picked_up" } },
    },
    extra: {
      __serialized__: {
        config: { data: '{"deliveryCode":"0482","note":"Call 0801 234 5678"}' },
        payment: { authorization_code: "AUTH_8dfhjjdt", bin: "408408", last4: "4081", cvv: 737 },
      },
    },
    breadcrumbs: [
      { category: "console", message: "Green gate, 14 Hughes Avenue" },
      { category: "touch", message: "Touch event within element: Delivery code 0 4 8 2" },
      { category: "xhr", data: { method: "POST", url: `${ORDER_URL}/deliver`, status_code: 400 } },
      { category: "http", data: { url: "https://api.kawo.test/places", "http.query": "query=Hughes" } },
    ],
  };
}

describe("redactEvent", () => {
  test.each([
    ["a delivery code", "0482"],
    ["a delivery code in a touch label", "0 4 8 2"],
    ["a session token", SESSION_TOKEN],
    ["a stored phone number", "8012345678"],
    ["a typed phone number", "234 5678"],
    ["an email address", "amaka@"],
    ["an IP address", "203.0.113.7"],
    ["a street address", "Hughes"],
    ["a card authorization", "AUTH_8dfhjjdt"],
    ["a card's first digits", "408408"],
    ["a card's last digits", "4081"],
    ["a card's security code", "737"],
  ])("removes %s", (description, sensitiveText) => {
    expect(JSON.stringify(redactEvent(createEventFixture()))).not.toContain(sensitiveText);
  });

  test("keeps the fields that locate the fault", () => {
    expect(redactEvent(createEventFixture())).toMatchObject({
      release: "ng.kawo.app@1.0.0+1000",
      debug_meta: { images: [{ debug_id: "0a1b2c3d-1111-4222-8333-444455556666" }] },
      exception: { values: [{ type: "Error", stacktrace: { frames: [STACK_FRAME] } }] },
      contexts: { device: { model: "TECNO 2024" }, state: { order: { status: "picked_up" } } },
      breadcrumbs: [{ data: { url: `${ORDER_URL}/deliver`, status_code: 400 } }, { category: "http" }],
    });
  });

  test.each([
    ["Unable to open tel:+2342012345678", "Unable to open tel:[redacted]"],
    ["Invalid +234 (0) 801-234-5678.", "Invalid [redacted]."],
    ["Card 4084 0840 8408 4081 declined", "Card [redacted] declined"],
    ["Sent Bearer abc.def", "Sent Bearer [redacted]"],
    ['Body {"idToken":"abc"}', 'Body {"idToken":"[redacted]"}'],
    ["Rejected eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln", "Rejected [redacted]"],
    ["Opened ng.kawo.app:/oauthredirect?code=4/0Ab", "Opened ng.kawo.app:/oauthredirect?[redacted]"],
    ["Opened https://checkout.paystack.com/0peioxfhpn", "Opened https://checkout.paystack.com/[redacted]"],
    ["Status 503 after 15000 ms at 2027-01-08T12:00:00Z", "Status 503 after 15000 ms at 2027-01-08T12:00:00Z"],
  ])("converts the message %j to %j", (message, expectedMessage) => {
    expect(redactEvent({ message }).message).toBe(expectedMessage);
  });
});

describe("redactBreadcrumb", () => {
  test.each(["console", "touch", "ui.click"])("drops a %s breadcrumb", (category) => {
    expect(redactBreadcrumb({ category, message: "0482" })).toBeNull();
  });

  test("removes the query from a request URL", () => {
    const breadcrumb = { category: "xhr", data: { url: "https://api.kawo.test/vendors?lat=6.5&lng=3.4" } };

    expect(redactBreadcrumb(breadcrumb).data.url).toBe("https://api.kawo.test/vendors?[redacted]");
  });

  test("replaces a circular reference", () => {
    const data = {};
    data.parent = data;

    expect(redactBreadcrumb({ category: "navigation", data }).data).toEqual({ parent: "[circular]" });
  });
});
