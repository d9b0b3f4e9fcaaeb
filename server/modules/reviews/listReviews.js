import { fetchPage } from "../../database/fetchPage.js";
import { FIRST_NAME_COLUMN } from "../accounts/userQueries.js";

export function listReviews({ database }, { vendorId, cursor }) {
  const reviews = database
    .selectFrom("reviews")
    .innerJoin("users", "users.id", "reviews.customerId")
    .select(["reviews.id", "rating", "comment", "reviews.createdAt", FIRST_NAME_COLUMN])
    .where("reviews.vendorId", "=", vendorId);
  return fetchPage(database, reviews, { sortKeys: ["createdAt", "id"], cursor });
}
