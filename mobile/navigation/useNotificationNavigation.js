import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useSwitchRole, useUser } from "../hooks/shared/useAccount.js";
import { ROLE_ROUTES } from "./roleRoutes.js";

function navigateToSubject(navigation, { role, orderId, ticketId }) {
  const { screens, tabs } = ROLE_ROUTES[role];
  if (ticketId) navigation.navigate("Ticket", { ticketId });
  else if (orderId && screens.Order) navigation.navigate("Order", { orderId });
  else navigation.navigate("Tabs", { screen: tabs[0].name }, { pop: true });
}

/** Returns a function that opens what a notification is about, switching role first when it has to. */
export function useNotificationNavigation() {
  const navigation = useNavigation();
  const { activeRole } = useUser();
  const switchRole = useSwitchRole();
  const pendingMessageRef = useRef(null);

  useEffect(() => {
    const message = pendingMessageRef.current;
    pendingMessageRef.current = null;
    if (message?.role === activeRole) navigateToSubject(navigation, message);
  }, [activeRole, navigation]);

  return function openNotification(message) {
    if (message.role === activeRole) return navigateToSubject(navigation, message);
    pendingMessageRef.current = message;
    switchRole.mutate({ role: message.role });
  };
}
