import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { colors } from "../constants/theme.js";
import { useUser } from "../hooks/shared/useAccount.js";
import { useOfflineCache } from "../hooks/shared/useOfflineCache.js";
import { SignInScreen } from "../screens/shared/SignInScreen.js";
import { RoleNavigator } from "./RoleNavigator.js";
import { SessionEffects } from "./SessionEffects.js";
import { WelcomeNavigator } from "./WelcomeNavigator.js";

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };

export function RootNavigator() {
  const user = useUser();
  if (!user) return <SignInScreen />;
  if (user.phone) return <SignedInNavigator user={user} />;
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <WelcomeNavigator />
    </NavigationContainer>
  );
}

function SignedInNavigator({ user }) {
  const isCacheRestored = useOfflineCache(user.id);
  if (!isCacheRestored) return null;
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RoleNavigator role={user.activeRole} />
      <SessionEffects />
    </NavigationContainer>
  );
}
