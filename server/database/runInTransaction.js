/**
 * Calls `work(transaction)`, where `transaction` is a context whose `database` is one database transaction.
 * Its socket events, and the callbacks given to `transaction.afterCommit`, run only after the commit.
 */
export async function runInTransaction(context, work) {
  const callbacks = [];
  const afterCommit = (callback) => callbacks.push(callback);
  const realtime = {
    emitToUsers: (...args) => afterCommit(() => context.realtime.emitToUsers(...args)),
    disconnectSessions: (...args) => afterCommit(() => context.realtime.disconnectSessions(...args)),
  };

  const result = await context.database
    .transaction()
    .execute((database) => work({ ...context, database, realtime, afterCommit }));

  for (const callback of callbacks) {
    try {
      await callback(context);
    } catch (error) {
      // The change is committed, so the caller must still see a success.
      context.logger.error({ err: error }, "afterCommit callback failed");
    }
  }
  return result;
}
