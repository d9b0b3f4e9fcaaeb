import { VENDOR_ACCEPT_TIMEOUT_MINUTES } from "@kawo/domain";

/** Returns the notification for each role that should hear of the order's new status, except the role that acted. */
export function createStatusNotifications(order, actor) {
  const cancellation = { title: `Order #${order.number} was cancelled`, body: order.statusReason };
  const endedJob = { title: `Support ended order #${order.number}`, body: order.statusReason };
  const notificationsByStatus = {
    placed: {
      vendor: {
        title: `New order #${order.number}`,
        body: `Answer it within ${VENDOR_ACCEPT_TIMEOUT_MINUTES} minutes.`,
        needsAnswer: true,
      },
    },
    accepted: {
      customer: { title: "Your order was accepted", body: `It will be ready in about ${order.prepMinutes} minutes.` },
    },
    ready: { rider: { title: `Order #${order.number} is ready`, body: "You can pick it up now." } },
    picked_up: { customer: { title: "Your rider is on the way", body: "Have your delivery code ready." } },
    delivered: {
      customer: { title: "Your order has arrived", body: "Thank you for ordering with Kawo." },
      rider: endedJob,
    },
    rejected: { customer: { title: "Your order was not accepted", body: order.statusReason } },
    cancelled: { customer: cancellation, vendor: cancellation, rider: cancellation },
    failed_delivery: {
      customer: { title: "We couldn't deliver your order", body: order.statusReason },
      rider: endedJob,
    },
  };
  const notifications = Object.entries(notificationsByStatus[order.status] ?? {});
  return Object.fromEntries(notifications.filter(([role]) => role !== actor.role));
}
