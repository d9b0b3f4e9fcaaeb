import { useEffect } from "react";
import { Header, QueryContent, Screen } from "../../../components/layout/index.js";
import { Toggle } from "../../../components/ui/index.js";
import { useOpenOffer } from "../../../hooks/rider/useOpenOffer.js";
import { useGoOnline, useRiderMutation, useRiderStatus } from "../../../hooks/rider/useRiderStatus.js";
import { CurrentJobCard } from "./components/CurrentJobCard.js";
import { JobsMap } from "./components/JobsMap.js";
import { OfferCard } from "./components/OfferCard.js";
import { OnlineStatusCard } from "./components/OnlineStatusCard.js";

export function JobsScreen({ navigation }) {
  const query = useRiderStatus();
  const offer = useOpenOffer();
  const jobId = query.data?.job?.id;

  // Opens a job when it is accepted, and when the app restarts during one.
  useEffect(() => {
    if (jobId) navigation.navigate("ActiveJob");
  }, [jobId, navigation]);

  function renderCard(status) {
    if (status.job) return <CurrentJobCard job={status.job} />;
    return offer ? <OfferCard key={offer.id} offer={offer} /> : <OnlineStatusCard status={status} />;
  }

  return (
    <Screen header={query.data ? <AvailabilityHeader isOnline={query.data.online} /> : <Header title="Jobs" />}>
      <QueryContent query={query}>
        {(status) => (
          <JobsMap position={status.job ? null : status.position} vendor={(status.job ?? offer)?.vendor}>
            {renderCard(status)}
          </JobsMap>
        )}
      </QueryContent>
    </Screen>
  );
}

function AvailabilityHeader({ isOnline }) {
  const { goOnline, isPending } = useGoOnline();
  const setOffline = useRiderMutation("/rider/offline");
  const toggle = (
    <Toggle
      label="Online"
      value={isOnline}
      requiresNetwork
      isPending={isPending || setOffline.isPending}
      onChange={() => (isOnline ? setOffline.mutate() : goOnline())}
    />
  );
  return <Header title={isOnline ? "You are online" : "You are offline"} trailing={toggle} />;
}
