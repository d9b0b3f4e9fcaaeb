import { ListRow } from "../ui/index.js";

const MOVES = [
  { direction: "top", icon: "arrow-collapse-up", title: "Move to the top" },
  { direction: "bottom", icon: "arrow-collapse-down", title: "Move to the bottom" },
];

/** Rows that move a section or an item, as `entry`, to either end of its list. */
export function MoveActions({ entry, moveMutation, onSuccess }) {
  return MOVES.map(({ direction, icon, title }) => (
    <ListRow
      key={direction}
      icon={icon}
      title={title}
      trailing={false}
      requiresNetwork
      disabled={moveMutation.isPending}
      onPress={() => moveMutation.mutate({ id: entry.id, direction }, { onSuccess })}
    />
  ));
}
