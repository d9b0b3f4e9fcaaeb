import { useState } from "react";
import { ReasonSheet } from "../../../../components/forms/index.js";
import { Badge, IconButton } from "../../../../components/ui/index.js";
import { useTicketAction } from "../../../../hooks/support/useSupportActions.js";

export function ResolveButton({ ticket }) {
  const resolveTicket = useTicketAction(ticket, "resolve", "Ticket resolved");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {ticket.status === "resolved" && <Badge tone="success" label="Resolved" />}
      {ticket.allowedActions.includes("resolve") && (
        <IconButton icon="check" tone="dark" label="Resolve" requiresNetwork onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <ReasonSheet
          title="Resolve this ticket?"
          message="It opens again if they write back. Only support sees the reason."
          suggestions={["Answered", "Refunded", "No reply"]}
          submitLabel="Resolve ticket"
          mutation={resolveTicket}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
