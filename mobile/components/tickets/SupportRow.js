import { useNavigation } from "@react-navigation/native";
import { useUnreadCount } from "../../hooks/shared/useTickets.js";
import { Badge, ListRow } from "../ui/index.js";

export function SupportRow() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <ListRow
      icon="headset"
      title="Support"
      trailing={unreadCount > 0 ? <Badge tone="solid" label={`${unreadCount} new`} /> : undefined}
      onPress={() => navigation.navigate("Support")}
    />
  );
}
