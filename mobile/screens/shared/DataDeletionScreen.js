import { DELETION_DEADLINE_DAYS, DELETION_WITHDRAWAL_DAYS } from "@kawo/domain";
import { DeletionSummary } from "../../components/account/DeletionSummary.js";
import { Header, QueryContent, Screen, ScrollContent } from "../../components/layout/index.js";
import { Banner, Button, Text } from "../../components/ui/index.js";
import { useDialog } from "../../context/DialogContext.js";
import { useDeletionStatus, useRequestDeletion, useWithdrawDeletion } from "../../hooks/shared/useDataDeletion.js";
import { formatDayInSentence } from "../../utils/format.js";

const BLOCKER_TITLES = {
  order: "You have an order that isn't finished",
  refund: "A refund is on its way to you",
  balance: "You have a balance to settle with Kawo",
};
const BLOCKER_MESSAGE = `Deletion waits for this, up to ${DELETION_DEADLINE_DAYS} days from your request.`;

export function DataDeletionScreen() {
  const query = useDeletionStatus();
  const request = query.data?.request;
  const footer = request ? request.canWithdraw && <WithdrawButton /> : query.data && <RequestButton />;

  return (
    <Screen header={<Header title="Delete my data" />} footer={footer}>
      <QueryContent query={query}>
        {({ blockers }) => (
          <ScrollContent query={query}>
            <Schedule request={request} />
            {blockers.map((blocker) => (
              <Banner key={blocker} icon="clock-outline" title={BLOCKER_TITLES[blocker]} message={BLOCKER_MESSAGE} />
            ))}
            <DeletionSummary />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function Schedule({ request }) {
  if (!request) {
    return (
      <Text>
        We close your account and erase your details {DELETION_WITHDRAWAL_DAYS} days after you ask. Until then you can
        change your mind.
      </Text>
    );
  }
  if (request.canWithdraw) {
    const title = `We will delete your data ${formatDayInSentence(request.dueAt)}`;
    return <Banner tone="danger" title={title} message="Until then you can withdraw your request." />;
  }
  const message = `It will be gone ${formatDayInSentence(request.deadlineAt)} at the latest. It's too late to withdraw.`;
  return <Banner tone="danger" title="We are deleting your data" message={message} />;
}

function RequestButton() {
  const dialog = useDialog();
  const requestDeletion = useRequestDeletion();

  async function confirmRequest() {
    const isConfirmed = await dialog.confirm({
      title: "Delete your data?",
      message: `You have ${DELETION_WITHDRAWAL_DAYS} days to change your mind. After that it can't be undone.`,
      confirmLabel: "Delete my data",
      isDestructive: true,
    });
    if (isConfirmed) requestDeletion.mutate();
  }

  return (
    <Button
      variant="danger"
      label="Request deletion"
      requiresNetwork
      isPending={requestDeletion.isPending}
      onPress={confirmRequest}
    />
  );
}

function WithdrawButton() {
  const { mutate, isPending } = useWithdrawDeletion();
  return <Button label="Withdraw request" requiresNetwork isPending={isPending} onPress={() => mutate()} />;
}
