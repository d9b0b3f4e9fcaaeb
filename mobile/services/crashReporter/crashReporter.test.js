import { captureException, init } from "@sentry/react-native";
import { createCrashReporter } from "./crashReporter.js";
import { redactBreadcrumb, redactEvent } from "./redaction.js";

jest.mock("@sentry/react-native", () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = "https://key@sentry.kawo.test/1";

test("does not initialise Sentry without a DSN", () => {
  createCrashReporter({ dsn: null });

  expect(init).not.toHaveBeenCalled();
});

test("initialises Sentry with both redaction hooks", () => {
  createCrashReporter({ dsn: DSN });

  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: DSN, beforeSend: redactEvent, beforeBreadcrumb: redactBreadcrumb }),
  );
});

test("passes an exception to Sentry", () => {
  const error = new Error("render failed");

  createCrashReporter({ dsn: DSN }).captureException(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
