const REDACTED = "[redacted]";

const SENSITIVE_KEY_PATTERNS = [
  /^code$|delivery_?code/i,
  /token|authorization|cookie|password|secret|verifier|access_?code/i,
  /phone|email|^(http\.query|http\.fragment|query_string)$/i,
  /card|cvv|cvc|exp_?(month|year)|account_?(number|name)|^(pin|bin|pan|last4|signature)$/i,
];

// Applied in order. Each entry is a pattern and its replacement.
const TEXT_REDACTIONS = [
  // A URL's query or fragment: OAuth codes, typed addresses and coordinates.
  [/(\/[^\s"'?#]*[?#])[^\s"']+/g, `$1${REDACTED}`],
  // The path of a checkout URL is the payment's access code.
  [/(checkout\.paystack\.com\/)\w+/g, `$1${REDACTED}`],
  [/(Bearer\s+)[\w.~+/=-]+/gi, `$1${REDACTED}`],
  // A named value in prose, a query or serialised JSON.
  [
    /((?:token|secret|password|cvv|cvc|bin|exp_month|authorization_code|access_code)\\?["']?\s*[:=]\s*\\?["']?)[^\s"'\\,&}]+/gi,
    `$1${REDACTED}`,
  ],
  // A JSON Web Token, then any other opaque token. A UUID has 36 characters, so record ids are kept.
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, REDACTED],
  [/[\w-]{40,}/g, REDACTED],
  [/[\w.%+-]+@[\w-]+(\.[\w-]+)+/g, REDACTED],
];

// Matches a UUID or an ISO date, which is captured and kept, or else a number: 10 or more digits with optional
// separators (a phone, bank account or card number), or exactly 4 digits (a delivery code or the end of a card number).
const NUMBER_PATTERN =
  /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\b\d{4}-\d\d-\d\d(?![\d-]))|\+?\b\d(?:[ ()-]{0,2}\d){9,}\b|\b\d{4}\b/gi;

// Console output and the label of a touched element can hold any text that was on screen.
const DROPPED_BREADCRUMB_CATEGORY_PATTERN = /^(console|touch|gesture|ui\.(click|input))/;

/** Sentry's `beforeBreadcrumb`. Returns null to drop the breadcrumb. */
export function redactBreadcrumb(breadcrumb) {
  if (DROPPED_BREADCRUMB_CATEGORY_PATTERN.test(breadcrumb.category)) return null;
  return { ...breadcrumb, message: redactValue(breadcrumb.message), data: redactValue(breadcrumb.data) };
}

/** Sentry's `beforeSend`. Leaves the stack frames, release and debug ids as they are, since source maps need them. */
export function redactEvent(event) {
  const { user, ...anonymousEvent } = event;
  const { app, device, os, trace, ...otherContexts } = event.contexts ?? {};
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactValue(exception.value),
  }));

  return {
    ...anonymousEvent,
    exception: exceptions && { values: exceptions },
    message: redactValue(event.message),
    logentry: redactValue(event.logentry),
    request: redactValue(event.request),
    extra: redactValue(event.extra),
    tags: redactValue(event.tags),
    contexts: { app, device, os, trace, ...redactValue(otherContexts) },
    // Breadcrumbs from the native SDK join the event without passing through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.map(redactBreadcrumb).filter(Boolean),
  };
}

function redactValue(value, ancestors = []) {
  if (typeof value === "string") return redactText(value);
  if (value === null || typeof value !== "object") return value;
  if (ancestors.includes(value)) return "[circular]";

  const redactChild = (child) => redactValue(child, [...ancestors, value]);
  if (Array.isArray(value)) return value.map(redactChild);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, isSensitiveKey(key) ? REDACTED : redactChild(child)]),
  );
}

function isSensitiveKey(key) {
  return SENSITIVE_KEY_PATTERNS.some((pattern) => pattern.test(key));
}

function redactText(text) {
  let redactedText = text;
  for (const [pattern, replacement] of TEXT_REDACTIONS) redactedText = redactedText.replace(pattern, replacement);
  return redactedText.replace(NUMBER_PATTERN, (match, keptText) => keptText ?? REDACTED);
}
