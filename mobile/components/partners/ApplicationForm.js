import { useSubmitApplication } from "../../hooks/shared/useApplications.js";
import { Header, Screen, ScrollContent } from "../layout/index.js";
import { Banner, Button, SectionTitle } from "../ui/index.js";
import { BankAccountFields } from "./BankAccountFields.js";
import { APPLICATION_TITLES } from "./partnerText.js";

export const EMPTY_BANK_ACCOUNT = { bankName: "", accountNumber: "", accountName: "" };

/** The screen of an application `form`: the fields in `children`, followed by the bank account. */
export function ApplicationForm({ type, form, rejectionReason, onInvalid, children }) {
  const { control, handleSubmit } = form;
  const submitApplication = useSubmitApplication(type);
  const submitForm = handleSubmit((application) => submitApplication.mutate(application), onInvalid);

  return (
    <Screen
      header={<Header title={APPLICATION_TITLES[type]} />}
      footer={
        <Button label="Send application" requiresNetwork isPending={submitApplication.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        {rejectionReason && (
          <Banner tone="danger" title="Not approved. You can apply again." message={rejectionReason} />
        )}
        {children}
        <SectionTitle>Where we pay you</SectionTitle>
        <BankAccountFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
