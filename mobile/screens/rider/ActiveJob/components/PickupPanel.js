import { formatNaira } from "@kawo/domain";
import { useState } from "react";
import { ReasonSheet } from "../../../../components/forms/index.js";
import { Badge, Button, Column, Row, Text } from "../../../../components/ui/index.js";
import { useRiderMutation } from "../../../../hooks/rider/useRiderStatus.js";
import { formatTime } from "../../../../utils/format.js";
import { summarizeLines } from "../../../../utils/orderLines.js";
import { JobToolbar } from "./JobToolbar.js";

export function PickupPanel({ job }) {
  const pickUpOrder = useRiderMutation(`/rider/jobs/${job.id}/pick-up`);
  const releaseJob = useRiderMutation(`/rider/jobs/${job.id}/release`, { successMessage: "Job released" });
  const [isReleasing, setIsReleasing] = useState(false);
  const isReady = job.allowedActions.includes("pickUp");

  return (
    <>
      <Column gap="xs">
        <Row spread>
          <Text variant="title">Order #{job.number}</Text>
          {isReady ? (
            <Badge tone="success" label="Ready now" />
          ) : (
            <Badge tone="warning" label={`Ready at ${formatTime(job.prepDeadlineAt)}`} />
          )}
        </Row>
        <Text>{summarizeLines(job.lines)}</Text>
        <Text variant="caption">You earn {formatNaira(job.riderPayKobo)}. You pay the vendor nothing.</Text>
      </Column>
      <JobToolbar job={job} destination={job.vendor} />
      <Column>
        <Button
          label="Picked Up"
          requiresNetwork
          disabled={!isReady}
          isPending={pickUpOrder.isPending}
          onPress={() => pickUpOrder.mutate()}
        />
        <Button variant="plain" label="Release this job" requiresNetwork onPress={() => setIsReleasing(true)} />
      </Column>
      {isReleasing && (
        <ReasonSheet
          title="Release this job?"
          message="It goes to another rider, and you are not paid for it."
          suggestions={["Vehicle trouble", "The wait is too long", "The road is blocked"]}
          submitLabel="Release job"
          isDestructive
          mutation={releaseJob}
          onClose={() => setIsReleasing(false)}
        />
      )}
    </>
  );
}
