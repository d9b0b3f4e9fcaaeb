import { createEmitter } from "@kawo/mobile/services/emitter.js";

const STATUS_UPDATES = {
  accepted: { title: "Order accepted", body: "Iya Bisi Kitchen is preparing your order." },
  picked_up: { title: "On the way", body: "Tunde has picked up your order." },
  delivered: { title: "Delivered", body: "Your order has arrived. Enjoy!" },
};

/** A PushService that shows no system notification. Tests drive it with the last two methods. */
export function createFakePush({ socket, permission = "granted" } = {}) {
  const messageEmitter = createEmitter();
  const openEmitter = createEmitter();

  return {
    async register() {
      socket?.off("notification", messageEmitter.emit);
      socket?.on("notification", messageEmitter.emit);
      return permission;
    },
    async unregister() {
      socket?.off("notification", messageEmitter.emit);
    },
    getPermission: async () => permission,
    onMessage: messageEmitter.subscribe,
    onOpen: openEmitter.subscribe,

    openMessage: openEmitter.emit,
    /** Emits the canned message for `status`: "accepted", "picked_up" or "delivered". */
    emitStatusUpdate(orderId, status) {
      messageEmitter.emit({ ...STATUS_UPDATES[status], role: "customer", orderId });
    },
  };
}
