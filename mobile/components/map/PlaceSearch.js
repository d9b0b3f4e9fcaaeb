import { MIN_PLACE_QUERY_LENGTH } from "@kawo/domain";
import { ActivityIndicator } from "react-native";
import { MAP_START_POINT } from "../../constants/map.js";
import { colors } from "../../constants/theme.js";
import { usePlaceSearch } from "../../hooks/shared/usePlaces.js";
import { useSearchText } from "../../hooks/shared/useSearchText.js";
import { BackButton, EmptyState, Header, QueryList, Screen, ScrollContent } from "../layout/index.js";
import { CardList, ListRow, SearchField, Text } from "../ui/index.js";

export function PlaceSearch({ title, nearPoint, locateUser, onSelect, onBack }) {
  const [text, setText, query] = useSearchText();
  const search = usePlaceSearch(query, nearPoint);

  return (
    <Screen
      header={
        <Header title={title} leading={<BackButton onPress={onBack} />}>
          <SearchField label="Street, area or landmark" value={text} onChangeText={setText} />
        </Header>
      }
    >
      {query.length < MIN_PLACE_QUERY_LENGTH ? (
        <ScrollContent>
          <CardList>
            <ListRow
              icon="crosshairs-gps"
              title="Use my location"
              trailing={locateUser.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
              disabled={locateUser.isPending}
              onPress={() => locateUser.mutate()}
            />
            <ListRow
              icon="map-outline"
              title="Choose on the map"
              onPress={() => onSelect(nearPoint ?? MAP_START_POINT)}
            />
          </CardList>
          <Text variant="caption" align="center">
            Places © OpenStreetMap contributors and GeoNames
          </Text>
        </ScrollContent>
      ) : (
        <QueryList
          query={search}
          rows={search.data?.places}
          isGrouped
          renderRow={(place) => (
            <ListRow
              icon="map-marker-outline"
              tone="control"
              title={place.name}
              subtitle={place.description}
              onPress={() => onSelect(place)}
            />
          )}
          emptyState={
            <EmptyState
              icon="map-search-outline"
              title="No place found"
              message="Try your area or town, then move the pin to your door."
            />
          }
        />
      )}
    </Screen>
  );
}
