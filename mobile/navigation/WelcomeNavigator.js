import { useUserRefresh } from "../hooks/shared/useAccount.js";
import { DataDeletionScreen } from "../screens/shared/DataDeletionScreen.js";
import { WelcomeScreen } from "../screens/shared/WelcomeScreen.js";
import { Stack, STACK_OPTIONS } from "./stack.js";

/** The screens of a user who has signed in but given no phone number. Their Google name and email are already stored. */
export function WelcomeNavigator() {
  useUserRefresh();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    </Stack.Navigator>
  );
}
