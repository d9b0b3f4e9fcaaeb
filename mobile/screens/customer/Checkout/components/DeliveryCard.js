import { MAX_DELIVERY_NOTE_LENGTH } from "@kawo/domain";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { AddressPickerSheet } from "../../../../components/customer/AddressPickerSheet.js";
import { TextField } from "../../../../components/forms/index.js";
import { Card, Column, IconButton, RouteRail, Row } from "../../../../components/ui/index.js";
import { useSelectedAddress } from "../../../../hooks/customer/useAddresses.js";
import { useCart } from "../../../../hooks/customer/useCart.js";
import { cartDetailsChanged } from "../../../../store/cartSlice.js";
import { joinDetails } from "../../../../utils/format.js";

export function DeliveryCard({ estimatedMinutes }) {
  const dispatch = useDispatch();
  const { vendor, deliveryNote } = useCart();
  const address = useSelectedAddress();
  const [isPicking, setIsPicking] = useState(false);
  if (!vendor || !address) return null;

  const dropoffCaption = joinDetails(`To ${address.label}`, estimatedMinutes && `about ${estimatedMinutes} min`);
  return (
    <Card>
      <Row>
        <Column grow>
          <RouteRail
            pickup={{ caption: "From", title: vendor.name }}
            dropoff={{ caption: dropoffCaption, title: address.line }}
          />
        </Column>
        <IconButton icon="pencil-outline" label="Change address" onPress={() => setIsPicking(true)} />
      </Row>
      <TextField
        label="Delivery note"
        placeholder="Anything for the rider?"
        hint={address.notes ? `The rider also sees: ${address.notes}` : undefined}
        maxLength={MAX_DELIVERY_NOTE_LENGTH}
        value={deliveryNote}
        onChangeText={(text) => dispatch(cartDetailsChanged({ deliveryNote: text }))}
      />
      {isPicking && <AddressPickerSheet onClose={() => setIsPicking(false)} />}
    </Card>
  );
}
