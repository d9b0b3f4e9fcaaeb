import DataLoader from "dataloader";
import { sql } from "kysely";
import { selectActiveDeliveries } from "./deliveryQueries.js";

const READ_DELAY_MS = 40;

const WRITABLE_COLUMNS = sql`
  delivery_route, rider_route, rider_leg, travelled_meters, lat, lng, heading, recorded_at, received_at,
  eta_at, eta_quality, rider_arrival_at, predicted_travel_seconds, refresh_at, revision`;

async function readDeliveries(database, riderIds) {
  const deliveries = await selectActiveDeliveries(database)
    .where("trackedRiderId", "=", sql`any(${riderIds})`)
    .execute();
  const deliveriesByRiderId = new Map(deliveries.map((delivery) => [delivery.trackedRiderId, delivery]));
  return riderIds.map((riderId) => deliveriesByRiderId.get(riderId));
}

function toColumnValues(changes) {
  const toColumnName = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return Object.fromEntries(Object.entries(changes).map(([field, value]) => [toColumnName(field), value]));
}

/** Rows are locked in id order, so that two batches cannot deadlock. A change with a position joins the history. */
async function writeChanges(database, changeList) {
  const { rows } = await sql`
    with changes as materialized (
      select order_id as locked_id, change, change_number
      from jsonb_array_elements(${JSON.stringify(changeList.map(toColumnValues))})
        with ordinality as elements (change, change_number)
      join deliveries on order_id = (change ->> 'order_id')::uuid
      order by order_id for no key update of deliveries
    ), saved as (
      update deliveries
      set (${WRITABLE_COLUMNS}) = (select ${WRITABLE_COLUMNS} from jsonb_populate_record(deliveries, change))
      from changes where order_id = locked_id and revision + 1 = (change ->> 'revision')::integer
      returning *
    ), history as (
      insert into rider_locations
      select tracked_rider_id, order_id, lat, lng, heading, recorded_at from saved where change ? 'recorded_at'
    )
    select change_number from saved`.execute(database);
  const savedNumbers = new Set(rows.map((row) => row.changeNumber));
  return changeList.map((changes, index) => savedNumbers.has(index + 1));
}

/** Reads and writes deliveries in batches, so that a thousand positions a second need few queries. */
export function createDeliveryStore(database) {
  const reader = new DataLoader((riderIds) => readDeliveries(database, riderIds), {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, READ_DELAY_MS),
  });
  const writer = new DataLoader((changeList) => writeChanges(database, changeList), { cache: false });

  return {
    findRiderDelivery: (riderId) => reader.load(riderId),
    /** Saves `changes`, which hold `orderId` and the next `revision`. Resolves to false if another change came first. */
    saveChanges: (changes) => writer.load(changes),
  };
}
