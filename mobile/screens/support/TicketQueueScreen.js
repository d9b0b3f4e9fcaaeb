import { useState } from "react";
import { EmptyState, QueryList, Screen } from "../../components/layout/index.js";
import { NoSearchResults } from "../../components/support/NoSearchResults.js";
import { QueuedTicketCard } from "../../components/support/QueuedTicketCard.js";
import { SearchableHeader } from "../../components/support/SearchableHeader.js";
import { SegmentedTabs } from "../../components/ui/index.js";
import { useSearchText } from "../../hooks/shared/useSearchText.js";
import { useTicketQueue } from "../../hooks/support/useSupportTickets.js";

const EMPTY_STATES = {
  open: { title: "No open tickets", message: "New messages and alerts appear here as they arrive." },
  waiting: { title: "Nothing is waiting", message: "A ticket that you answer waits here for the user's reply." },
  resolved: { title: "Nothing resolved yet", message: "Resolve a ticket when the problem is dealt with." },
};

export function TicketQueueScreen() {
  const [status, setStatus] = useState("open");
  const [searchText, setSearchText, query] = useSearchText();
  const tickets = useTicketQueue({ status, query });
  const counts = tickets.data?.counts;
  const tabs = [
    { value: "open", label: "Open", count: counts?.open },
    { value: "waiting", label: "Waiting", count: counts?.waiting },
    { value: "resolved", label: "Resolved" },
  ];

  const header = (
    <SearchableHeader title="Tickets" searchText={searchText} onChangeSearchText={setSearchText}>
      <SegmentedTabs options={tabs} value={status} onChange={setStatus} />
    </SearchableHeader>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={tickets}
        renderRow={(ticket) => <QueuedTicketCard ticket={ticket} />}
        emptyState={query ? <NoSearchResults /> : <EmptyState icon="message-text-outline" {...EMPTY_STATES[status]} />}
      />
    </Screen>
  );
}
