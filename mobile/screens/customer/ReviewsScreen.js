import { Stars } from "../../components/customer/Stars.js";
import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { Card, Column, Row, Text } from "../../components/ui/index.js";
import { useReviews } from "../../hooks/customer/useVendors.js";
import { formatDay } from "../../utils/format.js";

export function ReviewsScreen({ route }) {
  const reviews = useReviews(route.params.vendorId);
  return (
    <Screen header={<Header title="Reviews" subtitle={route.params.vendorName} />}>
      <QueryList
        query={reviews}
        renderRow={(review) => <ReviewCard review={review} />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title="No reviews yet"
            message="You can write one after your order arrives."
          />
        }
      />
    </Screen>
  );
}

function ReviewCard({ review }) {
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong">{review.firstName || "A customer"}</Text>
          <Text variant="caption">{formatDay(review.createdAt)}</Text>
        </Column>
        <Stars rating={review.rating} />
      </Row>
      {review.comment !== "" && <Text>{review.comment}</Text>}
    </Card>
  );
}
