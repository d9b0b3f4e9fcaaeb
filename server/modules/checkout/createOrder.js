import { formatNaira } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { checkNoDeletionRequest, lockUser } from "../accounts/userQueries.js";
import { spendVoucher } from "../loyalty/vouchers.js";
import { addOrderEvent } from "../orders/orderRows.js";
import { placeCashOrder } from "../orders/placeOrder.js";
import { insertOrder } from "./insertOrder.js";
import { quoteCart } from "./quoteCart.js";
import { quoteSchema } from "./schemas.js";

/** Serializes concurrent orders, so that only one of them gets a promotion's last use. */
async function lockLimitedPromotions({ database }, vendorId) {
  await database
    .selectFrom("promotions")
    .select("id")
    .where("vendorId", "=", vendorId)
    .where("active", "=", true)
    .where("maxUseCount", "is not", null)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

function checkQuote(quote, { paymentMethod, expectedTotalKobo }) {
  const createError = (code, message) => new RequestError(409, code, message, { quote: quoteSchema.parse(quote) });
  if (quote.problem) throw createError("cart_not_orderable", quote.problem);
  if (quote.totalKobo !== expectedTotalKobo) {
    throw createError("total_changed", `The total has changed to ${formatNaira(quote.totalKobo)}.`);
  }
  const restriction = paymentMethod === "cash" ? quote.cashRestriction : quote.onlineRestriction;
  if (restriction) throw createError("payment_method_not_allowed", restriction);
}

/** Quotes the cart again and creates the order if the total is the expected one. Returns the order's id. */
export async function createOrder(transaction, { actor, newOrder }) {
  const customer = await lockUser(transaction, actor.userId);
  checkNoDeletionRequest(customer);
  await lockLimitedPromotions(transaction, newOrder.vendorId);

  const quote = await quoteCart(transaction, { customer, cart: newOrder });
  checkQuote(quote, newOrder);

  const { deliveryNote, paymentMethod } = newOrder;
  const { id: orderId, status } = await insertOrder(transaction, { customerId: customer.id, quote, deliveryNote });
  if (quote.discount?.source === "voucher") await spendVoucher(transaction, { voucherId: quote.discount.id, orderId });

  if (paymentMethod === "cash") await placeCashOrder(transaction, { orderId, actor });
  else await addOrderEvent(transaction, { orderId, type: status, actor });
  return orderId;
}
