import { describeDiscount } from "@kawo/domain";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { Sheet } from "../../../../components/layout/index.js";
import { CardList, ChoiceRow, Column, ListRow } from "../../../../components/ui/index.js";
import { useCart } from "../../../../hooks/customer/useCart.js";
import { useRewards } from "../../../../hooks/customer/useRewards.js";
import { cartDetailsChanged } from "../../../../store/cartSlice.js";
import { formatDayInSentence, formatQuantity } from "../../../../utils/format.js";

export function VoucherCard({ problem }) {
  const dispatch = useDispatch();
  const { voucherId } = useCart();
  const vouchers = useRewards().data?.vouchers ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const chosenVoucher = vouchers.find((voucher) => voucher.id === voucherId);
  const summary =
    vouchers.length > 0
      ? `You have ${formatQuantity(vouchers.length, "voucher")}`
      : "Get one with your points in Rewards";

  function chooseVoucher(id) {
    dispatch(cartDetailsChanged({ voucherId: id }));
    setIsPicking(false);
  }

  return (
    <>
      <CardList>
        <ListRow
          icon="ticket-percent-outline"
          tone={problem ? "warning" : "success"}
          title={chosenVoucher ? `Voucher: ${describeDiscount(chosenVoucher)}` : "Use a voucher"}
          subtitle={problem ?? summary}
          onPress={() => setIsPicking(true)}
        />
      </CardList>
      {isPicking && (
        <Sheet title="Your vouchers" onClose={() => setIsPicking(false)}>
          <Column>
            {vouchers.map((voucher) => (
              <ChoiceRow
                key={voucher.id}
                title={describeDiscount(voucher)}
                subtitle={`Expires ${formatDayInSentence(voucher.expiresAt)}`}
                isChecked={voucher === chosenVoucher}
                onPress={() => chooseVoucher(voucher.id)}
              />
            ))}
            <ChoiceRow title="No voucher" isChecked={!chosenVoucher} onPress={() => chooseVoucher(null)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
