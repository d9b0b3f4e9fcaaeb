import sharp from "sharp";
import { expect } from "vitest";
import { createCustomer, createItem, createVendor } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";
import { createImage, uploadFile, uploadPhoto } from "./test/uploadFile.js";

async function uploadAsVendor(server, content) {
  const { owner } = await createVendor(server);
  return uploadFile(owner, "/vendor/photos", content);
}

async function readMetadata(server, url) {
  const response = await server.app.inject(url);
  return sharp(response.rawPayload).metadata();
}

function listPhotos(server) {
  return server.database.selectFrom("photos").select("id").execute();
}

test.for([
  ["list", { format: "webp", width: 240, height: 240 }],
  ["detail", { format: "webp", width: 800, height: 600 }],
])("serves an upload in the %s size", async ([size, expected], { server }) => {
  const { body } = await uploadAsVendor(server, await createImage().png().toBuffer());
  expect(await readMetadata(server, `${body.photoUrl}/${size}`)).toMatchObject(expected);
});

test("serves a photo with immutable caching", async ({ server }) => {
  const { body } = await uploadAsVendor(server, await createImage().webp().toBuffer());
  const response = await server.app.inject(`${body.photoUrl}/list`);
  expect(response.headers["cache-control"]).toBe("public, max-age=31536000, immutable");
});

test("removes EXIF metadata", async ({ server }) => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "6/1 30/1 0/1" } });
  const { body } = await uploadAsVendor(server, await image.jpeg().toBuffer());
  expect(await readMetadata(server, `${body.photoUrl}/detail`)).not.toHaveProperty("exif");
});

test("applies the EXIF orientation", async ({ server }) => {
  const { body } = await uploadAsVendor(server, await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());
  expect(await readMetadata(server, `${body.photoUrl}/detail`)).toMatchObject({ width: 600, height: 800 });
});

test.for([
  ["text", () => "Name,Price"],
  ["an empty file", () => ""],
  ["an SVG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ["a truncated JPEG", async () => (await createImage().jpeg().toBuffer()).subarray(0, 1000)],
  ["30 megapixels", () => createImage({ width: 6000, height: 5000 }).jpeg().toBuffer()],
])("refuses %s", async ([, createContent], { server }) => {
  expect(await uploadAsVendor(server, await createContent())).toMatchObject({
    statusCode: 400,
    body: { message: "Choose a JPEG, PNG or WebP photo of up to 25 megapixels." },
  });
});

test("refuses one byte more than 5 MB", async ({ server }) => {
  expect(await uploadAsVendor(server, Buffer.alloc(5_242_881))).toMatchObject({
    statusCode: 413,
    body: { message: "This photo is larger than 5 MB. Choose a smaller one." },
  });
});

test("refuses a body that is not multipart", async ({ server }) => {
  const { owner } = await createVendor(server);
  expect(await owner.request("POST", "/vendor/photos", {})).toMatchObject({
    statusCode: 400,
    body: { code: "invalid_upload" },
  });
});

test("refuses a customer's upload", async ({ server }) => {
  expect(await uploadFile(await createCustomer(server), "/vendor/photos", "")).toMatchObject({ statusCode: 403 });
});

test.for([
  [23, 1],
  [24, 0],
])("%i hours after an upload that nothing uses, %i photos remain", async ([hours, expectedCount], { server }) => {
  await uploadPhoto((await createVendor(server)).owner);
  await server.advanceClock({ hours });
  expect(await listPhotos(server)).toHaveLength(expectedCount);
});

test("keeps a photo that is the logo", async ({ server }) => {
  const photo = await uploadPhoto((await createVendor(server)).owner);
  await server.database.updateTable("vendors").set({ logoId: photo.id }).execute();
  await server.advanceClock({ days: 2 });
  expect(await listPhotos(server)).toHaveLength(1);
});

test.for([
  [23, 1],
  [24, 0],
])("%i hours after its item is deleted, %i photos remain", async ([hours, expectedCount], { server }) => {
  const vendor = await createVendor(server);
  const item = await createItem(server, vendor, { photoId: (await uploadPhoto(vendor.owner)).id });
  await server.advanceClock({ days: 2 });
  await vendor.owner.delete(`/vendor/items/${item.id}`);
  await server.runPeriodicTasks();

  await server.advanceClock({ hours });
  expect(await listPhotos(server)).toHaveLength(expectedCount);
});
