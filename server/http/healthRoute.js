import { sql } from "kysely";
import * as z from "zod";

const componentStatusSchema = z.enum(["ok", "unavailable"]);
const healthSchema = z.object({ database: componentStatusSchema, roadTiles: componentStatusSchema });

async function getComponentStatus(checkComponent) {
  try {
    await checkComponent();
    return "ok";
  } catch {
    return "unavailable";
  }
}

export function registerHealthRoute(app, { database, router }) {
  app.get("/health", {
    config: { access: "public" },
    logLevel: "warn",
    schema: { summary: "Report the database and the road tiles", response: { 200: healthSchema, 503: healthSchema } },
    handler: async (request, reply) => {
      const health = {
        database: await getComponentStatus(() => sql`select 1`.execute(database)),
        roadTiles: await getComponentStatus(() => router.checkHealth()),
      };
      reply.status(Object.values(health).includes("unavailable") ? 503 : 200);
      return health;
    },
  });
}
