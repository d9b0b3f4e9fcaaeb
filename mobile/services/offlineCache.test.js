import { openDatabaseAsync } from "expo-sqlite";
import { resetSqliteDatabase } from "../test/resetSqliteDatabase.js";
import { createOfflineCache } from "./offlineCache.js";

beforeEach(resetSqliteDatabase);

test("returns an entry that an earlier instance wrote", async () => {
  await createOfflineCache().writeEntry("amaka", '["orders"]', [{ vendorName: "Mama's Ọ̀fadà", deliveryCode: "0482" }]);

  expect(await createOfflineCache().readEntries("amaka")).toEqual([
    { key: '["orders"]', value: [{ vendorName: "Mama's Ọ̀fadà", deliveryCode: "0482" }] },
  ]);
});

test("replaces the value of an existing key", async () => {
  const cache = createOfflineCache();
  await cache.writeEntry("amaka", "order", "placed");

  await cache.writeEntry("amaka", "order", "delivered");

  expect(await cache.readEntries("amaka")).toMatchObject([{ value: "delivered" }]);
});

test("returns no entry of another user", async () => {
  const cache = createOfflineCache();
  await cache.writeEntry("amaka", "order", "placed");

  expect(await cache.readEntries("tunde")).toEqual([]);
});

test("evicts the least recently written entry beyond 200", async () => {
  const cache = createOfflineCache();
  const initialKeys = Array.from({ length: 200 }, (_, index) => `key-${index}`);
  for (const key of [...initialKeys, "key-0"]) await cache.writeEntry("amaka", key, null);

  await cache.writeEntry("amaka", "key-200", null);

  const entries = await cache.readEntries("amaka");
  expect(entries.map((entry) => entry.key)).toEqual([...initialKeys.slice(2), "key-0", "key-200"]);
});

test("clear also removes an entry whose write is pending", async () => {
  const cache = createOfflineCache();

  await Promise.all([cache.writeEntry("amaka", "order", "placed"), cache.clear()]);

  expect(await cache.readEntries("amaka")).toEqual([]);
});

test("opens the database again after a failure to open it", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("disk I/O error"));
  const cache = createOfflineCache();
  await Promise.allSettled([cache.readEntries("amaka")]);

  expect(await cache.readEntries("amaka")).toEqual([]);
});
