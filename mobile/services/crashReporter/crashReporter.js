import { captureException, init } from "@sentry/react-native";
import { redactBreadcrumb, redactEvent } from "./redaction.js";

/** Reports to Sentry. With no `dsn` it reports nothing. */
export function createCrashReporter({ dsn }) {
  if (!dsn) return { captureException() {} };

  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: redactEvent,
    beforeBreadcrumb: redactBreadcrumb,
  });

  return { captureException: (error) => captureException(error) };
}
