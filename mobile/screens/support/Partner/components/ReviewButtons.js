import { Button, Row } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { usePartnerAction } from "../../../../hooks/support/usePartners.js";

export function ReviewButtons({ partner, onReject }) {
  const dialog = useDialog();
  const { mutate: approveApplication, isPending } = usePartnerAction(partner.id, "approve");

  async function confirmApproval() {
    const message = "Approve once you have checked the papers and the bank account. They can start right away.";
    if (await dialog.confirm({ title: `Approve ${partner.name}?`, message, confirmLabel: "Approve" })) {
      approveApplication();
    }
  }

  return (
    <Row>
      <Button variant="danger" label="Reject" requiresNetwork disabled={isPending} onPress={onReject} />
      <Button grow label="Approve" requiresNetwork isPending={isPending} onPress={confirmApproval} />
    </Row>
  );
}
