import { Row, Text, Toggle } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { useSetStoreOpen } from "../../../../hooks/vendor/useVendorStore.js";

export function OpenToggle({ store }) {
  const setStoreOpen = useSetStoreOpen();
  return (
    <Row gap="sm">
      <Text variant="strong" color={colors.textOnDark}>
        {store.isOpen ? "Open" : "Closed"}
      </Text>
      <Toggle
        label="Taking orders"
        value={store.isOpenOverride}
        requiresNetwork
        isPending={setStoreOpen.isPending}
        onChange={setStoreOpen.mutate}
      />
    </Row>
  );
}
