import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, Text } from "../../../components/ui/index.js";
import { useZones } from "../../../hooks/vendor/useZones.js";
import { ZoneRow } from "./components/ZoneRow.js";
import { ZonesPreview } from "./components/ZonesPreview.js";

export function ZonesScreen({ navigation }) {
  const query = useZones();
  const zones = query.data ?? [];

  return (
    <Screen
      header={<Header title="Delivery zones" />}
      footer={
        <Button icon="plus" label="Add a zone" requiresNetwork onPress={() => navigation.navigate("ZoneEditor")} />
      }
    >
      <QueryList
        query={query}
        rows={zones}
        intro={
          <>
            {zones.length > 0 && <ZonesPreview zones={zones} />}
            {zones.length > 1 && <Text variant="caption">Where zones overlap, the customer pays the lowest fee.</Text>}
          </>
        }
        isGrouped
        renderRow={(zone) => <ZoneRow zone={zone} onEdit={() => navigation.navigate("ZoneEditor", { zone })} />}
        emptyState={
          <EmptyState
            icon="map-outline"
            title="No zones yet"
            message="Only customers inside one of your zones can see your shop."
          />
        }
      />
    </Screen>
  );
}
