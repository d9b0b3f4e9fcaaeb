import { useState } from "react";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, SegmentedTabs } from "../../../components/ui/index.js";
import { usePromotions } from "../../../hooks/vendor/usePromotions.js";
import { PromotionCard } from "./components/PromotionCard.js";

const TABS = [
  { value: "current", label: "Current" },
  { value: "ended", label: "Ended" },
];

const EMPTY_STATES = {
  current: { title: "No promotions now", message: "Offer money off or free delivery, to everyone or with a code." },
  ended: { title: "No ended promotions", message: "Ended promotions stay here, with how often they were used." },
};

export function PromotionsScreen({ navigation }) {
  const [tabName, setTabName] = useState("current");
  const query = usePromotions({ isEnded: tabName === "ended" });

  function openNewPromotion() {
    setTabName("current");
    navigation.navigate("NewPromotion");
  }

  return (
    <Screen
      header={
        <Header title="Promotions">
          <SegmentedTabs options={TABS} value={tabName} onChange={setTabName} />
        </Header>
      }
      footer={<Button icon="plus" label="New promotion" requiresNetwork onPress={openNewPromotion} />}
    >
      <QueryList
        query={query}
        renderRow={(promotion) => <PromotionCard promotion={promotion} />}
        emptyState={<EmptyState icon="tag-outline" {...EMPTY_STATES[tabName]} />}
      />
    </Screen>
  );
}
