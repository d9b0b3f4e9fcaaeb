import { Pressable, StyleSheet, View } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";
import { EmptyState, Header, QueryContent, Screen } from "../../components/layout/index.js";
import { useRefreshControl } from "../../components/layout/useRefreshControl.js";
import { Badge, Button, Icon, ListRow, Text, Touchable } from "../../components/ui/index.js";
import { colors, radii, spacing } from "../../constants/theme.js";
import { useAddresses, useConfirmAddressDeletion } from "../../hooks/customer/useAddresses.js";

const DELETE_ACTION_WIDTH = 88;

export function AddressesScreen({ navigation }) {
  const query = useAddresses();
  const refreshControl = useRefreshControl(query);
  const confirmAddressDeletion = useConfirmAddressDeletion();

  // The row changes colour instead of opacity when pressed, or the delete action would show through it.
  const renderAddress = ({ item: address }) => (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("AddressEditor", { address })}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <ListRow
        icon="map-marker-outline"
        title={address.label}
        subtitle={address.line}
        trailing={address.isDefault && <Badge tone="success" label="Default" />}
      />
    </Pressable>
  );

  const renderDeleteAction = ({ item: address }) => (
    <View style={styles.hiddenRow}>
      <Touchable
        label={`Delete ${address.label}`}
        requiresNetwork
        onPress={() => confirmAddressDeletion(address)}
        style={styles.deleteAction}
      >
        <Icon name="trash-can-outline" color={colors.textOnDark} />
      </Touchable>
    </View>
  );

  return (
    <Screen
      header={<Header title="Addresses" />}
      footer={
        <Button
          icon="plus"
          label="Add an address"
          requiresNetwork
          onPress={() => navigation.navigate("AddressEditor")}
        />
      }
    >
      <QueryContent query={query}>
        {(addresses) => (
          <SwipeListView
            data={addresses}
            keyExtractor={(address) => address.id}
            renderItem={renderAddress}
            renderHiddenItem={renderDeleteAction}
            rightOpenValue={-DELETE_ACTION_WIDTH}
            disableRightSwipe
            recalculateHiddenLayout
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
              <EmptyState
                icon="map-marker-plus-outline"
                title="No addresses yet"
                message="Add the places where you get deliveries."
              />
            }
            ListFooterComponent={
              addresses.length > 0 && (
                <Text variant="caption" align="center">
                  Tap an address to edit it. Swipe left to delete it.
                </Text>
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  pressedRow: { backgroundColor: colors.primaryTint },
  hiddenRow: { flex: 1, alignItems: "flex-end", margin: 1, borderRadius: radii.card, backgroundColor: colors.danger },
  deleteAction: { flex: 1, alignItems: "center", justifyContent: "center", width: DELETE_ACTION_WIDTH },
});
