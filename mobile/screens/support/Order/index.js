import { useState } from "react";
import { Header, QueryContent, Screen, ScrollContent } from "../../../components/layout/index.js";
import { ReceiptCard } from "../../../components/orders/ReceiptCard.js";
import { QueuedTicketCard } from "../../../components/support/QueuedTicketCard.js";
import { Button, CardList, IconButton, ListRow, SectionTitle } from "../../../components/ui/index.js";
import { useSupportOrder } from "../../../hooks/support/useSupportOrders.js";
import { formatDayAndTime } from "../../../utils/format.js";
import { Alerts } from "./components/Alerts.js";
import { Parties } from "./components/Parties.js";
import { Payments } from "./components/Payments.js";
import { Summary } from "./components/Summary.js";
import { Timeline } from "./components/Timeline.js";
import { listOrderActions } from "./listOrderActions.js";

export function SupportOrderScreen({ route, navigation }) {
  const { orderId } = route.params;
  const query = useSupportOrder(orderId);
  const [openAction, setOpenAction] = useState(null);
  const order = query.data;
  const actions = order ? listOrderActions(order) : [];
  const mainAction = actions.find((action) => action.isMain);
  const otherActions = actions.filter((action) => action !== mainAction);

  const header = (
    <Header
      title={order ? `Order #${order.number}` : "Order"}
      subtitle={order && formatDayAndTime(order.createdAt)}
      trailing={
        <IconButton
          icon="history"
          tone="dark"
          label="Audit log"
          onPress={() => navigation.navigate("AuditLog", { collection: "orders", id: orderId })}
        />
      }
    />
  );
  const footer = mainAction && (
    <Button label={mainAction.label} requiresNetwork onPress={() => setOpenAction(mainAction)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {() => (
          <ScrollContent query={query}>
            <Alerts order={order} />
            <Summary order={order} />
            <Parties order={order} />
            {otherActions.length > 0 && <ActionList actions={otherActions} onOpen={setOpenAction} />}
            <ReceiptCard order={order} />
            <Payments order={order} />
            <Timeline events={order.events} />
            {order.tickets.length > 0 && <SectionTitle>Tickets</SectionTitle>}
            {order.tickets.map((ticket) => (
              <QueuedTicketCard key={ticket.id} ticket={ticket} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
      {openAction && <openAction.Sheet order={order} refund={openAction.refund} onClose={() => setOpenAction(null)} />}
    </Screen>
  );
}

function ActionList({ actions, onOpen }) {
  return (
    <CardList>
      {actions.map((action) => (
        <ListRow
          key={action.id}
          icon={action.icon}
          tone={action.tone}
          title={action.label}
          requiresNetwork
          onPress={() => onOpen(action)}
        />
      ))}
    </CardList>
  );
}
