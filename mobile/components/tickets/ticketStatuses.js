/** A ticket's status as its user sees it. */
export const TICKET_STATUS_APPEARANCE = {
  open: { label: "With our team", icon: "clock-outline", tone: "warning" },
  waiting: { label: "We replied", icon: "message-text-outline", tone: "primary" },
  resolved: { label: "Resolved", icon: "check", tone: "success" },
};
