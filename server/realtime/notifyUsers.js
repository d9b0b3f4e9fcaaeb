/**
 * Sends `{ title, body, role, orderId?, ticketId?, needsAnswer? }`, which shows as a toast or a system notification.
 * Tapping it switches to `role` and opens the ticket or the order.
 */
export function notifyUsers({ realtime }, userIds, notification) {
  realtime.emitToUsers(userIds, "notification", notification);
}
