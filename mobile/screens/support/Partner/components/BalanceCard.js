import { AmountRow, Button, Card, Column, Divider } from "../../../../components/ui/index.js";

export function BalanceCard({ partner, onRecordRemittance }) {
  const { balanceKobo, cashHeldKobo, payableKobo } = partner;
  return (
    <Card>
      {partner.type === "rider" && (
        <>
          <Column gap="xs">
            <AmountRow label="Unpaid earnings" amountKobo={balanceKobo} />
            <AmountRow label="Cash held" amountKobo={cashHeldKobo} />
          </Column>
          <Divider />
        </>
      )}
      <AmountRow label={payableKobo < 0 ? "Owes Kawo" : "Kawo owes"} amountKobo={Math.abs(payableKobo)} isTotal />
      {partner.allowedActions.includes("recordRemittance") && (
        <Button variant="secondary" label="Record a remittance" requiresNetwork onPress={onRecordRemittance} />
      )}
    </Card>
  );
}
