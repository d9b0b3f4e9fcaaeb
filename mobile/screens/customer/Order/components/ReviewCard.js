import { reviewSchema } from "@kawo/domain";
import { useController } from "react-hook-form";
import { StarPicker, Stars } from "../../../../components/customer/Stars.js";
import { FormField, useSchemaForm } from "../../../../components/forms/index.js";
import { Button, Card, Row, Text } from "../../../../components/ui/index.js";
import { useReviewOrder } from "../../../../hooks/customer/useOrders.js";
import { useDiscardGuard } from "../../../../hooks/shared/useDiscardGuard.js";

export function ReviewCard({ order }) {
  if (!order.review) return <ReviewForm order={order} />;
  return (
    <Card>
      <Row spread>
        <Text variant="heading">Your rating</Text>
        <Stars rating={order.review.rating} />
      </Row>
      {order.review.comment !== "" && <Text>{order.review.comment}</Text>}
    </Card>
  );
}

function ReviewForm({ order }) {
  const reviewOrder = useReviewOrder(order.id);
  const { control, handleSubmit, formState } = useSchemaForm(reviewSchema, { rating: 0, comment: "" });
  const { value: rating, onChange: setRating } = useController({ control, name: "rating" }).field;
  const sendReview = handleSubmit((review) => reviewOrder.mutate(review));
  useDiscardGuard(Boolean(formState.dirtyFields.comment));

  return (
    <Card>
      <Text variant="heading" align="center">
        How was {order.vendor.name}?
      </Text>
      <StarPicker rating={rating} onChange={setRating} />
      {rating > 0 && (
        <>
          <FormField control={control} name="comment" label="Tell others more (optional)" multiline />
          <Button label="Send rating" requiresNetwork isPending={reviewOrder.isPending} onPress={sendReview} />
        </>
      )}
    </Card>
  );
}
