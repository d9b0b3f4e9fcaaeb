import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider, useDispatch, useSelector } from "react-redux";
import { ErrorBoundary } from "./components/feedback/ErrorBoundary.js";
import { ToastHost } from "./components/feedback/ToastHost.js";
import { fonts } from "./constants/theme.js";
import { ApiProvider } from "./context/ApiContext.js";
import { DialogProvider } from "./context/DialogContext.js";
import { ServicesContext } from "./context/ServicesContext.js";
import { useDeviceStatus } from "./hooks/shared/useDeviceStatus.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { createStore } from "./store/createStore.js";
import { restoreSession } from "./store/sessionThunks.js";

const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [fonts.regular]: require("./assets/fonts/Montserrat-Regular.ttf"),
  [fonts.semiBold]: require("./assets/fonts/Montserrat-SemiBold.ttf"),
  [fonts.bold]: require("./assets/fonts/Montserrat-Bold.ttf"),
  [fonts.extraBold]: require("./assets/fonts/Montserrat-ExtraBold.ttf"),
};

SplashScreen.preventAutoHideAsync();

/** The entry point passes in `services`: everything that a test or the browser preview replaces. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));
  useDeviceStatus();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <StatusBar style="light" />
            <ErrorBoundary onError={services.crashReporter.captureException}>
              <Session />
            </ErrorBoundary>
            <ToastHost />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Session() {
  const dispatch = useDispatch();
  const { isRestored, token } = useSelector((state) => state.session);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  // The key gives each session its own client, query cache and dialogs, so nothing passes from one account to the next.
  return (
    <ApiProvider key={token} token={token}>
      <DialogProvider>
        <RootNavigator />
      </DialogProvider>
    </ApiProvider>
  );
}
