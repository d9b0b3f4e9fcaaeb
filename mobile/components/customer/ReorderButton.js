import { useReorder } from "../../hooks/customer/useReorder.js";
import { Button } from "../ui/index.js";

export function ReorderButton({ order, ...props }) {
  const reorder = useReorder(order);
  return (
    <Button
      icon="refresh"
      label="Reorder"
      requiresNetwork
      isPending={reorder.isPending}
      onPress={() => reorder.mutate()}
      {...props}
    />
  );
}
