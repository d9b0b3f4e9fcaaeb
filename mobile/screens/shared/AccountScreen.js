import { formatPhoneNumber } from "@kawo/domain";
import { ActiveRolePicker } from "../../components/account/ActiveRolePicker.js";
import { ApplicationRows } from "../../components/account/ApplicationRows.js";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { SupportRow } from "../../components/tickets/SupportRow.js";
import { Banner, CardList, IconButton, IconCircle, ListRow } from "../../components/ui/index.js";
import { useDialog } from "../../context/DialogContext.js";
import { useSignOut, useUser } from "../../hooks/shared/useAccount.js";

export function AccountScreen({ navigation }) {
  const user = useUser();
  const dialog = useDialog();
  const signOut = useSignOut();
  const openScreen = (name) => () => navigation.navigate(name);

  async function confirmSignOut() {
    const message = "Your cart and the orders saved on this phone will be cleared.";
    if (await dialog.confirm({ title: "Sign out?", message, confirmLabel: "Sign out", isDestructive: true })) signOut();
  }

  return (
    <Screen
      header={
        <Header
          title={user.name}
          subtitle={formatPhoneNumber(user.phone)}
          leading={<IconCircle icon="account" tone="solid" size={52} />}
          trailing={
            <IconButton icon="pencil-outline" tone="dark" label="Edit profile" onPress={openScreen("Profile")} />
          }
        />
      }
    >
      <ScrollContent>
        {user.deletionRequestedAt && (
          <Banner
            tone="danger"
            title="You asked us to delete your data"
            message="See where your request stands."
            onPress={openScreen("DataDeletion")}
          />
        )}
        {user.roles.length > 1 && <ActiveRolePicker />}
        <CardList>
          {user.activeRole === "customer" && (
            <ListRow icon="map-marker-outline" title="Addresses" onPress={openScreen("Addresses")} />
          )}
          {user.activeRole === "rider" && (
            <ListRow
              icon="battery-alert-variant-outline"
              title="Battery settings"
              onPress={openScreen("BatteryHelp")}
            />
          )}
          {user.activeRole !== "support" && <SupportRow />}
          <ListRow icon="information-outline" title="About Kawo" onPress={openScreen("About")} />
        </CardList>
        {!user.deletionRequestedAt && <ApplicationRows />}
        <CardList>
          <ListRow
            icon="account-remove-outline"
            tone="control"
            title="Delete my data"
            onPress={openScreen("DataDeletion")}
          />
          <ListRow icon="logout" tone="control" title="Sign out" onPress={confirmSignOut} />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
