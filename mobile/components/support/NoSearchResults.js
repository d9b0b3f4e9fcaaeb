import { EmptyState } from "../layout/index.js";

export function NoSearchResults() {
  return (
    <EmptyState
      icon="magnify-close"
      title="Nothing found"
      message="Enter all six characters of an order number, or a whole phone number."
    />
  );
}
