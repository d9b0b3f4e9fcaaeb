/** Listens and starts the background work. SIGINT or SIGTERM drains both, after which the process exits. */
export async function runServer({ app, context: { config, database }, startBackgroundWork }) {
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await app.close();
      await database.destroy();
    });
  }
  startBackgroundWork();
  await app.listen({ host: config.host, port: config.port });
}
