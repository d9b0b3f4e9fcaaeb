import { Sheet } from "../layout/index.js";
import { Column, ListRow } from "../ui/index.js";

const MOVES = [
  { direction: "top", icon: "arrow-collapse-up", title: "Move to the top" },
  { direction: "bottom", icon: "arrow-collapse-down", title: "Move to the bottom" },
];

/** Offers to move a section or an item, as `entry`, to either end of its list. `children` are further actions. */
export function MoveSheet({ entry, moveMutation, onClose, children }) {
  return (
    <Sheet title={entry.name} onClose={onClose}>
      <Column>
        {MOVES.map(({ direction, icon, title }) => (
          <ListRow
            key={direction}
            icon={icon}
            title={title}
            requiresNetwork
            disabled={moveMutation.isPending}
            onPress={() => moveMutation.mutate({ id: entry.id, direction }, { onSuccess: onClose })}
          />
        ))}
        {children}
      </Column>
    </Sheet>
  );
}
