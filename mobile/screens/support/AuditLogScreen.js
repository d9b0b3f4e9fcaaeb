import { formatNaira } from "@kawo/domain";
import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { Card, Column, Text } from "../../components/ui/index.js";
import { useAuditLog } from "../../hooks/support/useAuditLog.js";
import { formatDayAndTime, joinDetails } from "../../utils/format.js";

/** An action is named as a past-tense phrase, so "issued_refund" reads as "Issued refund". */
function describeAction(action) {
  return action[0].toUpperCase() + action.slice(1).replaceAll("_", " ");
}

/** The support actions on the order, partner or ticket `route.params.id`. */
export function AuditLogScreen({ route }) {
  const entries = useAuditLog(route.params);
  return (
    <Screen header={<Header title="Audit log" />}>
      <QueryList
        query={entries}
        renderRow={(entry) => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title="No actions yet"
            message="Everything that support does here is recorded."
          />
        }
      />
    </Screen>
  );
}

function AuditEntryCard({ entry }) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">
          {joinDetails(describeAction(entry.action), entry.amountKobo && formatNaira(entry.amountKobo))}
        </Text>
        <Text>{entry.reason}</Text>
        <Text variant="caption">{joinDetails(entry.agentName, formatDayAndTime(entry.createdAt))}</Text>
      </Column>
    </Card>
  );
}
