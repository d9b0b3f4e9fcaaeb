import { Badge, IconButton, ListRow } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { useRemoveStaffMember } from "../../../../hooks/vendor/useStaff.js";

export function StaffRow({ member }) {
  const dialog = useDialog();
  const removeMember = useRemoveStaffMember(member.id);

  async function confirmRemove() {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${member.name}?`,
      message: "They lose access to your shop at once.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate();
  }

  const trailing = member.isVendorOwner ? (
    <Badge tone="primary" label="Owner" />
  ) : (
    <IconButton
      icon="account-remove-outline"
      label={`Remove ${member.name}`}
      requiresNetwork
      disabled={removeMember.isPending}
      onPress={confirmRemove}
    />
  );
  return <ListRow title={member.name} subtitle={member.email} trailing={trailing} />;
}
