import { useState } from "react";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Chips, SearchField, SegmentedTabs } from "../../../components/ui/index.js";
import { useSearchText } from "../../../hooks/shared/useSearchText.js";
import { usePartners } from "../../../hooks/support/usePartners.js";
import { PartnerCard } from "./components/PartnerCard.js";

const FILTER_OPTIONS = [
  { value: "all", label: "All" },
  { value: "unsettled", label: "To settle" },
  { value: "suspended", label: "Suspended" },
];

function describeEmptyList({ list, filter, query }) {
  if (query) return { title: "No match", message: "Try part of the name, or a whole phone or plate number." };
  if (list === "application") {
    return { title: "No applications waiting", message: "People apply as a vendor or rider from their Account tab." };
  }
  if (filter === "unsettled") return { title: "Nothing to settle", message: `No ${list} has money outstanding.` };
  if (filter === "suspended") return { title: "Nobody is suspended", message: `Suspended ${list}s show here.` };
  return { title: `No ${list}s yet`, message: "Approve an application to add the first one." };
}

export function PartnersScreen({ navigation }) {
  const [list, setList] = useState("application");
  const [filter, setFilter] = useState("all");
  const [text, setText, query] = useSearchText();
  const partners = usePartners({ list, filter, query });
  const listOptions = [
    { value: "application", label: "New", count: partners.data?.applicationCount },
    { value: "vendor", label: "Vendors" },
    { value: "rider", label: "Riders" },
  ];

  const header = (
    <Header titleControl={<SearchField label="Search partners" value={text} onChangeText={setText} />}>
      <SegmentedTabs options={listOptions} value={list} onChange={setList} />
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={partners}
        intro={
          list !== "application" && <Chips isScrollable options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        }
        renderRow={(partner) => (
          <PartnerCard partner={partner} onPress={() => navigation.navigate("Partner", { partnerId: partner.id })} />
        )}
        emptyState={<EmptyState icon="account-group-outline" {...describeEmptyList({ list, filter, query })} />}
      />
    </Screen>
  );
}
