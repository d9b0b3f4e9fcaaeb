import { createStackNavigator } from "@react-navigation/stack";

export const Stack = createStackNavigator();

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
