import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { MINUTE_MS } from "@kawo/domain";
import Fastify from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { createNotFoundError, RequestError } from "./errors.js";
import { handleError } from "./handleError.js";

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

// URLs, headers and the details of database errors can hold tokens, delivery codes and phone numbers.
const logSerializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
};

const openApiDocument = {
  info: { title: "Kawo API", version: "1.0.0" },
  components: {
    securitySchemes: { session: { type: "http", scheme: "bearer" }, pbx: { type: "http", scheme: "basic" } },
  },
};

/** Converts a route's zod schemas for the OpenAPI document, and adds its access rule. */
function describeRoute(document) {
  const { schema, url } = jsonSchemaTransform(document);
  const { access } = document.route.config;
  const security = { public: [], pbx: [{ pbx: [] }] }[access] ?? [{ session: [] }];
  return { url, schema: { ...schema, security, "x-access": access } };
}

/** Creates the Fastify instance with its plugins and no routes. */
export async function createHttpApp(config, clock) {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers },
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createNotFoundError("page"), request, reply));

  app.addHook("onSend", async (request, reply) => {
    // The app counts down to deadlines in server time, because a phone's clock can be wrong.
    reply.header("x-server-time", clock.now().getTime());
    // A connection that is kept alive after its last response would hold up a shutdown.
    if (!app.server.listening) reply.header("connection", "close");
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  await app.register(swagger, { openapi: openApiDocument, transform: describeRoute });
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    // Mobile carriers put many customers behind one IP address.
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: () => new RequestError(429, "rate_limited", "Too many requests. Try again in a minute."),
  });
  return app;
}
