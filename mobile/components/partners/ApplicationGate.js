import { useNavigation } from "@react-navigation/native";
import { ROLE_APPEARANCE } from "../../constants/labels.js";
import { useSwitchRole } from "../../hooks/shared/useAccount.js";
import { useApplications } from "../../hooks/shared/useApplications.js";
import { formatDayInSentence } from "../../utils/format.js";
import { EmptyState, Header, QueryContent, Screen, ScrollContent } from "../layout/index.js";
import { APPLICATION_TITLES } from "./partnerText.js";

/** Shows where the user's application of `type` stands or, if they can apply, `renderForm(rejectedApplication)`. */
export function ApplicationGate({ type, renderForm }) {
  const query = useApplications();
  const application = query.data?.[type];
  if (application === null || application?.status === "rejected") return renderForm(application);

  return (
    <Screen header={<Header title={APPLICATION_TITLES[type]} />}>
      <ScrollContent query={query}>
        <QueryContent query={query}>
          {() => (application.status === "pending" ? <PendingState {...application} /> : <ApprovedState role={type} />)}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function PendingState({ createdAt }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clock-outline"
      title="We're checking your application"
      message={`You sent it ${formatDayInSentence(createdAt)}. You'll see our answer in Account.`}
      action={{ variant: "secondary", label: "Done", onPress: () => navigation.goBack() }}
    />
  );
}

function ApprovedState({ role }) {
  const switchRole = useSwitchRole();
  return (
    <EmptyState
      icon="check-decagram-outline"
      tone="success"
      title="You're approved"
      message="Welcome to Kawo. You can switch between your roles in Account."
      action={{
        label: `Switch to ${ROLE_APPEARANCE[role].label}`,
        requiresNetwork: true,
        isPending: switchRole.isPending,
        onPress: () => switchRole.mutate({ role }),
      }}
    />
  );
}
