import { Banner } from "../ui/index.js";

/** Says that the data on screen is old. A phone whose data bundle has run out still reports being online. */
export function RefreshFailure({ query }) {
  if (!query.isRefetchError) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      message="We couldn't refresh this. Tap to try again."
      onPress={() => query.refetch()}
    />
  );
}
