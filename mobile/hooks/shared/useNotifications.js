import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import { showToast } from "../../components/feedback/ToastHost.js";
import { useServices } from "../../context/ServicesContext.js";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

/** Returns "granted", "denied", or undefined until the user has been asked. It is read again on each resume. */
export function useNotificationPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: push.getPermission,
    enabled: (query) => query.state.data !== undefined,
    networkMode: "always",
    gcTime: Infinity,
  }).data;
}

/** Registers the session with the PushService, shows its messages as toasts, and calls `onOpen` for a tapped one. */
export function useNotifications(onOpen) {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const token = useSelector((state) => state.session.token);
  const navigation = useNavigation();
  const openMessage = useEffectEvent(onOpen);

  useEffect(() => {
    push.register(token).then((permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission));
    const unsubscribeFromMessages = push.onMessage((message) => {
      const isOnScreen = message.ticketId && message.ticketId === navigation.getCurrentRoute()?.params?.ticketId;
      if (!isOnScreen) showToast({ title: message.title, message: message.body, onPress: () => openMessage(message) });
    });
    const unsubscribeFromOpens = push.onOpen((message) => openMessage(message));

    return () => {
      unsubscribeFromMessages();
      unsubscribeFromOpens();
      push.unregister();
      Toast.hide();
    };
  }, [navigation, push, queryClient, token]);
}
