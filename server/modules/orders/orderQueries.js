import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";
import { fetchPage } from "../../database/fetchPage.js";
import { createNotFoundError } from "../../http/errors.js";
import { FIRST_NAME_COLUMN } from "../accounts/userQueries.js";
import { restrictToActor } from "./actors.js";
import { listAllowedActions, MAX_WRONG_CODE_COUNT } from "./orderActions.js";

const ACTIVE_PAGE_SIZE = 100;

const includeRelatedRows = (eb) => [
  jsonObjectFrom(
    eb
      .selectFrom("vendors")
      .select(["id", "name", "category", "logoUrl", "addressLine", "lat", "lng"])
      .whereRef("vendors.id", "=", "orders.vendorId"),
  ).as("vendor"),
  jsonObjectFrom(eb.selectFrom("users").select(FIRST_NAME_COLUMN).whereRef("users.id", "=", "orders.customerId")).as(
    "customer",
  ),
  jsonObjectFrom(
    eb
      .selectFrom("riders")
      .innerJoin("users", "users.id", "riders.userId")
      .select([FIRST_NAME_COLUMN, "vehicle", "plateNumber"])
      .whereRef("riders.userId", "=", "orders.riderId"),
  ).as("rider"),
  jsonArrayFrom(eb.selectFrom("orderLines").selectAll().whereRef("orderId", "=", "orders.id").orderBy("sortOrder")).as(
    "lines",
  ),
  jsonArrayFrom(
    eb
      .selectFrom("refunds")
      .select(["id", "cause", "amountKobo", "status"])
      .whereRef("orderId", "=", "orders.id")
      .orderBy("createdAt"),
  ).as("refunds"),
  jsonObjectFrom(eb.selectFrom("reviews").select(["rating", "comment"]).whereRef("orderId", "=", "orders.id")).as(
    "review",
  ),
];

/** Selects whole orders. The response schema of each role decides which fields leave the server. */
function selectOrders(database, actor) {
  return restrictToActor(database.selectFrom("orders"), actor)
    .leftJoin("deliveries", "deliveries.orderId", "orders.id")
    .selectAll("orders")
    .select(["deliveries.etaAt", "deliveries.riderArrivalAt"])
    .select(includeRelatedRows);
}

function addDerivedFields(order, actor) {
  return {
    ...order,
    allowedActions: listAllowedActions(order, actor.role),
    isCodeLocked: order.wrongCodeCount >= MAX_WRONG_CODE_COUNT,
  };
}

export async function getOrder({ database }, { orderId, actor }) {
  const order = await selectOrders(database, actor)
    .where("orders.id", "=", orderId)
    .executeTakeFirstOrThrow(() => createNotFoundError("order"));
  return addDerivedFields(order, actor);
}

/** Lists a page of the actor's orders: "active" ones oldest first, or "past" or "favourite" ones newest first. */
export async function listOrders({ database }, { actor, state, cursor }) {
  const orders = selectOrders(database, actor)
    .where("orders.endedAt", state === "active" ? "is" : "is not", null)
    .$if(state === "favourite", (query) => query.where("isFavourite", "=", true));
  const pageOptions =
    state === "active"
      ? { sortKeys: ["createdAt", "id"], direction: "asc", pageSize: ACTIVE_PAGE_SIZE }
      : { sortKeys: ["endedAt", "id"] };
  const { rows, nextCursor } = await fetchPage(database, orders, { ...pageOptions, cursor });
  return { rows: rows.map((order) => addDerivedFields(order, actor)), nextCursor };
}
