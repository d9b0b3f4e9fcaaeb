/** Tells the apps of `userIds` to refetch every query. */
export function publishAccountChange({ realtime }, userIds) {
  realtime.emitToUsers(userIds, "account:updated", {});
}
