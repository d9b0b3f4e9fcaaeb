import { CardList, ListRow } from "../ui/index.js";

/** The form row of a `usePinField` result. `placeholder` is its `{ title, subtitle }` until there is a pin. */
export function PinRow({ pinField: { pin, errorMessage, openPicker }, placeholder }) {
  const { title, subtitle } = pin ? { title: pin.area, subtitle: "Move the pin" } : placeholder;
  return (
    <CardList>
      <ListRow
        icon="map-marker-outline"
        tone={errorMessage ? "danger" : "primary"}
        title={title}
        subtitle={errorMessage ?? subtitle}
        onPress={openPicker}
      />
    </CardList>
  );
}
