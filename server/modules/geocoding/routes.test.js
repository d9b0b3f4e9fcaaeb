import { expect } from "vitest";
import { createUser } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

test("GET /places/search returns suggestions without lat and lng", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.get("/places/search", { query: "gbagada" })).toEqual({
    places: [
      { id: expect.any(String), name: "Gbagada", description: "Lagos", line: "Gbagada, Lagos", lat: 6.556, lng: 3.388 },
    ],
  });
});

test("GET /places/search ranks by lat and lng", async ({ server }) => {
  const user = await createUser(server);
  const { places } = await user.get("/places/search", { query: "gra", lat: 6.44, lng: 7.5 });
  expect(places[0].line).toBe("GRA, Enugu");
});

test("GET /places/reverse returns the area and the line", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.get("/places/reverse", { lat: 6.511, lng: 3.375 })).toEqual({
    area: "Yaba, Lagos",
    line: "Yaba, Lagos",
  });
});

test.for(["/places/search", "/places/reverse?lat=6.5", "/places/reverse?lat=91&lng=3.4"])(
  "GET %s returns 400",
  async (url, { server }) => {
    const user = await createUser(server);
    expect(await user.request("GET", url)).toMatchObject({ statusCode: 400 });
  },
);
