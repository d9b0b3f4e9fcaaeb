import { normalizePhoneNumber } from "@kawo/domain";
import * as z from "zod";
import { DEFAULT_ROAD_TILES_DIRECTORY } from "./integrations/valhalla/roadTiles.js";

const requiredTextSchema = z.string("is required");
const httpsUrlSchema = z.url({ protocol: /^https$/, error: "must be an https:// URL" });
const integerSchema = z.coerce.number().int().min(0);
const listSchema = requiredTextSchema.transform((text) =>
  text
    .split(",")
    .map((value) => value.trim())
    .filter(Boolean),
);
const proxyNumberSchema = z.string().transform(normalizePhoneNumber).pipe(z.string("must be a Nigerian number"));

const databaseSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
});

const serverSchema = databaseSchema.extend({
  HOST: z.string().default("0.0.0.0"),
  PORT: integerSchema.max(65535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXIES: listSchema.default(["127.0.0.1", "::1"]),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(600),
  ROAD_TILES_DIRECTORY: z.string().default(DEFAULT_ROAD_TILES_DIRECTORY),
  RUSH_HOUR_FACTOR: z.coerce.number().min(1).max(5).default(1.4),
  COMMISSION_PERCENT: integerSchema.max(100).default(15),
  RIDER_BASE_PAY_KOBO: integerSchema.default(500_00),
  RIDER_PAY_PER_KM_KOBO: integerSchema.default(150_00),
  RIDER_MINIMUM_PAY_KOBO: integerSchema.default(800_00),
  CALL_PROXY_NUMBERS: listSchema.pipe(z.array(proxyNumberSchema)).default([]),
  PBX_SECRET: z.string().min(32, "must have at least 32 characters").optional(),
});

const productionSchema = serverSchema
  .extend({
    PUBLIC_API_URL: httpsUrlSchema,
    GOOGLE_CLIENT_IDS: listSchema.pipe(z.array(z.string()).min(1, "is required")),
    PAYSTACK_SECRET_KEY: requiredTextSchema.regex(/^sk_(test|live)_/, "must start with sk_test_ or sk_live_"),
    PAYSTACK_API_URL: httpsUrlSchema.default("https://api.paystack.co"),
  })
  .refine((settings) => settings.CALL_PROXY_NUMBERS.length === 0 || settings.PBX_SECRET, {
    path: ["PBX_SECRET"],
    error: "is required when CALL_PROXY_NUMBERS is set",
  });

function parseSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!error) return data;
  const problems = error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new Error(["Invalid settings (see .env.example):", ...problems].join("\n"));
}

export function readDatabaseUrl(environment) {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}

/** Reads the settings that every entry point shares. The entry point adds `publicApiUrl`. */
export function readServerConfig(environment) {
  const settings = parseSettings(serverSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    roadTilesDirectory: settings.ROAD_TILES_DIRECTORY,
    rushHourFactor: settings.RUSH_HOUR_FACTOR,
    commissionPercent: settings.COMMISSION_PERCENT,
    riderPay: {
      baseKobo: settings.RIDER_BASE_PAY_KOBO,
      perKilometerKobo: settings.RIDER_PAY_PER_KM_KOBO,
      minimumKobo: settings.RIDER_MINIMUM_PAY_KOBO,
    },
    callProxyNumbers: settings.CALL_PROXY_NUMBERS,
    pbxSecret: settings.PBX_SECRET,
  };
}

export function readProductionConfig(environment) {
  const settings = parseSettings(productionSchema, environment);
  return {
    ...readServerConfig(environment),
    publicApiUrl: settings.PUBLIC_API_URL.replace(/\/$/, ""),
    google: { clientIds: settings.GOOGLE_CLIENT_IDS },
    paystack: { baseUrl: settings.PAYSTACK_API_URL, secretKey: settings.PAYSTACK_SECRET_KEY },
  };
}
