import { formatPhoneNumber } from "@kawo/domain";
import { Card, Column, Text } from "../../../../components/ui/index.js";
import { formatDayAndTime, joinDetails } from "../../../../utils/format.js";

export function formatBankAccount({ bankName, accountNumber, accountName }) {
  return `${joinDetails(bankName, accountNumber)}\n${accountName}`;
}

export function PartnerDetails({ partner }) {
  const details = [
    { label: "Owner", value: partner.type === "vendor" && partner.user.name },
    { label: "Address", value: partner.addressLine },
    { label: "Phone", value: partner.phone && formatPhoneNumber(partner.phone) },
    { label: "Email", value: partner.user.email },
    { label: "CAC number", value: partner.cacNumber },
    { label: "Plate number", value: partner.plateNumber },
    { label: "Licence number", value: partner.licenceNumber },
    { label: "Bank account", value: partner.bankAccount && formatBankAccount(partner.bankAccount) },
    { label: "Applied", value: formatDayAndTime(partner.createdAt) },
  ].filter(({ value }) => value);

  return (
    <Card>
      {details.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="label">{label}</Text>
          <Text variant="strong" selectable>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
