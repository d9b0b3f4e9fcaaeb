import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ROLE_ROUTES } from "./roleRoutes.js";
import { SHARED_SCREENS } from "./sharedRoutes.js";
import { Stack, STACK_OPTIONS } from "./stack.js";
import { TabBar } from "./TabBar.js";

const Tabs = createBottomTabNavigator();

// Opening another order or ticket adds a screen, so that nothing typed for one is carried over to the next.
const getScreenId = ({ params }) => params?.ticketId ?? params?.orderId ?? params?.vendorId;

/** The tabs of one role, with its other screens stacked above them. A change of role resets the stack. */
export function RoleNavigator({ role }) {
  const { tabs, screens } = ROLE_ROUTES[role];
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Group navigationKey={role}>
        <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>
        {Object.entries({ ...SHARED_SCREENS, ...screens }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

function TabNavigator({ tabs }) {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, icon, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tabs.Navigator>
  );
}
