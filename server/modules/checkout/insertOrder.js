import { randomInt } from "node:crypto";
import { DELIVERY_CODE_LENGTH } from "@kawo/domain";
import { calculateOrderDeadline } from "../orders/orderDeadlines.js";

// Without characters that are misread (0, 1, I, L, O) and without vowels, which could spell a word.
const ORDER_NUMBER_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ";
const ORDER_NUMBER_LENGTH = 6;

function generateCode(alphabet, length) {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

async function insertWithUniqueNumber(database, values) {
  const order = await database
    .insertInto("orders")
    .values({ ...values, number: generateCode(ORDER_NUMBER_ALPHABET, ORDER_NUMBER_LENGTH) })
    .onConflict((conflict) => conflict.column("number").doNothing())
    .returningAll()
    .executeTakeFirst();
  return order ?? insertWithUniqueNumber(database, values);
}

/** Stores a quote as an unpaid order with its lines. */
export async function insertOrder({ database, clock, config }, { customerId, quote, deliveryNote }) {
  const now = clock.now();
  const { discount } = quote;
  const { label, line, area, lat, lng, notes } = quote.address;

  const order = await insertWithUniqueNumber(database, {
    customerId,
    vendorId: quote.vendor.id,
    addressSnapshot: { label, line, area, lat, lng, notes },
    deliveryNote,
    status: "pending_payment",
    subtotalKobo: quote.subtotalKobo,
    deliveryFeeKobo: quote.deliveryFeeKobo,
    serviceFeeKobo: quote.serviceFeeKobo,
    discountKobo: quote.discountKobo,
    totalKobo: quote.totalKobo,
    discount,
    promotionId: discount && discount.source !== "voucher" ? discount.id : null,
    commissionPercent: config.commissionPercent,
    // Every order starts unpaid. placeCashOrder converts a cash order in the same transaction.
    paymentMethod: "online",
    paymentStatus: "pending",
    deliveryCode: generateCode("0123456789", DELIVERY_CODE_LENGTH),
    deadlineAt: calculateOrderDeadline({ status: "pending_payment" }, now),
    createdAt: now,
  });

  const lines = quote.lines.map(({ itemId, name, unitPriceKobo, quantity, options }, sortOrder) => ({
    orderId: order.id,
    itemId,
    nameSnapshot: name,
    unitPriceKobo,
    quantity,
    options: JSON.stringify(options),
    sortOrder,
  }));
  await database.insertInto("orderLines").values(lines).execute();
  return order;
}
