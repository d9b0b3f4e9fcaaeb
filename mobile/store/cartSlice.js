import { MAX_LINE_QUANTITY } from "@kawo/domain";
import { createSlice, nanoid } from "@reduxjs/toolkit";
import { sessionEnded, sessionStarted } from "./sessionSlice.js";

// `id` is the order's Idempotency-Key, so one cart becomes one order even if the app is killed while placing it.
const EMPTY_CART = { id: null, vendor: null, lines: [], promoCode: null, voucherId: null, deliveryNote: "" };

function addCartId(payload) {
  return { payload: { ...payload, cartId: nanoid() } };
}

function createCart({ cartId, vendor }) {
  return { ...EMPTY_CART, id: cartId, vendor: { id: vendor.id, name: vendor.name } };
}

/** Adds a line, or raises the quantity of the line that has the same item and options. */
function addLine(lines, { itemId, name, unitPriceKobo, quantity, options }) {
  const key = [itemId, ...options.map((option) => option.choiceId)].join("/");
  if (!lines.some((line) => line.key === key))
    return [...lines, { key, itemId, name, unitPriceKobo, quantity, options }];
  return lines.map((line) =>
    line.key === key
      ? { ...line, unitPriceKobo, quantity: Math.min(line.quantity + quantity, MAX_LINE_QUANTITY) }
      : line,
  );
}

export const cartSlice = createSlice({
  name: "cart",
  initialState: EMPTY_CART,
  reducers: {
    lineAdded: {
      prepare: addCartId,
      reducer(state, { payload }) {
        const cart = state.vendor?.id === payload.vendor.id ? state : createCart(payload);
        return { ...cart, lines: addLine(cart.lines, payload.line) };
      },
    },
    cartReplaced: {
      prepare: addCartId,
      reducer: (state, { payload }) => ({ ...createCart(payload), lines: payload.lines.reduce(addLine, []) }),
    },
    quantityChanged(state, { payload: { key, quantity } }) {
      const lines = state.lines
        .map((line) => (line.key === key ? { ...line, quantity } : line))
        .filter((line) => line.quantity > 0);
      return lines.length > 0 ? { ...state, lines } : EMPTY_CART;
    },
    /** Sets `promoCode`, `voucherId` or `deliveryNote`. */
    cartDetailsChanged: (state, { payload }) => ({ ...state, ...payload }),
    cartCleared: () => EMPTY_CART,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => payload.cart ?? EMPTY_CART);
    builder.addCase(sessionEnded, () => EMPTY_CART);
  },
});

export const { lineAdded, cartReplaced, quantityChanged, cartDetailsChanged, cartCleared } = cartSlice.actions;
