import { formatNaira } from "@kawo/domain";
import { Column, IconButton, ListRow, Row } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { useDeleteZone } from "../../../../hooks/vendor/useZones.js";
import { formatDeliveryFee } from "../../../../utils/vendorText.js";

export function ZoneRow({ zone, onEdit }) {
  const dialog = useDialog();
  const deleteZone = useDeleteZone(zone.id);
  const minimum = zone.minOrderKobo > 0 ? `${formatNaira(zone.minOrderKobo)} minimum` : "No minimum";

  async function confirmZoneDeletion() {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${zone.name}?`,
      message: "Customers there can no longer order, unless another zone covers them.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteZone.mutate();
  }

  return (
    <Row gap="sm">
      <Column grow>
        <ListRow title={zone.name} subtitle={`${formatDeliveryFee(zone)}\n${minimum}`} onPress={onEdit} />
      </Column>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${zone.name}`}
        requiresNetwork
        disabled={deleteZone.isPending}
        onPress={confirmZoneDeletion}
      />
    </Row>
  );
}
