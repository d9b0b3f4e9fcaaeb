import { cartSlice, lineAdded, quantityChanged } from "./cartSlice.js";

const VENDOR = { id: "vendor-1", name: "Iya Bisi Kitchen" };
const LINE = { itemId: "item-1", name: "Party jollof rice", unitPriceKobo: 4_250_00, quantity: 1, options: [] };

const reduceActions = (...actions) => actions.reduce(cartSlice.reducer, undefined);
const addLine = (overrides, vendor = VENDOR) => lineAdded({ vendor, line: { ...LINE, ...overrides } });

test("adding the same item and options raises the quantity", () => {
  expect(reduceActions(addLine(), addLine({ quantity: 2 })).lines).toMatchObject([{ quantity: 3 }]);
});

test("the same item with other options is another line", () => {
  expect(reduceActions(addLine(), addLine({ options: [{ choiceId: "turkey" }] })).lines).toHaveLength(2);
});

test("a quantity stops at 99", () => {
  expect(reduceActions(addLine({ quantity: 60 }), addLine({ quantity: 60 })).lines).toMatchObject([{ quantity: 99 }]);
});

test("a line from another vendor starts a cart with a new idempotency key", () => {
  const firstCart = reduceActions(addLine());
  const secondCart = cartSlice.reducer(firstCart, addLine({ itemId: "item-2" }, { id: "vendor-2", name: "Suya Spot" }));
  expect(secondCart.lines).toMatchObject([{ itemId: "item-2" }]);
  expect(secondCart.id).not.toBe(firstCart.id);
});

test("removing the last line forgets the vendor", () => {
  expect(reduceActions(addLine(), quantityChanged({ key: "item-1", quantity: 0 })).vendor).toBeNull();
});
