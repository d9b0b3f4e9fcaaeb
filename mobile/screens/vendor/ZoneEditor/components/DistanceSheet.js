import { zoneSuggestionSchema } from "@kawo/domain";
import { useState } from "react";
import { Sheet } from "../../../../components/layout/index.js";
import { Button, Stepper, Text } from "../../../../components/ui/index.js";
import { useSuggestZone } from "../../../../hooks/vendor/useZones.js";

const DEFAULT_DISTANCE_KM = 3;

export function DistanceSheet({ onSuggest, onClose }) {
  const suggestZone = useSuggestZone();
  const [distanceKm, setDistanceKm] = useState(DEFAULT_DISTANCE_KM);
  const { minValue, maxValue } = zoneSuggestionSchema.shape.distanceKm;

  return (
    <Sheet
      title="How far do you deliver?"
      onClose={onClose}
      footer={
        <Button
          label="Draw this zone"
          requiresNetwork
          isPending={suggestZone.isPending}
          onPress={() => suggestZone.mutate({ distanceKm }, { onSuccess: onSuggest })}
        />
      }
    >
      <Text variant="caption">
        We draw everywhere within {distanceKm} km of your shop by road, so the zone stops at the water. You can move the
        corners afterwards.
      </Text>
      <Stepper label="distance" unit="km" min={minValue} max={maxValue} value={distanceKm} onChange={setDistanceKm} />
    </Sheet>
  );
}
