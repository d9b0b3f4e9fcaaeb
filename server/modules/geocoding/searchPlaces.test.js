import { describe, expect } from "vitest";
import { test } from "../../test/serverTest.js";
import { insertPlaces } from "./insertPlaces.js";
import { searchPlaces } from "./searchPlaces.js";

const YABA = { lat: 6.51, lng: 3.376 };
const IKEJA = { lat: 6.6, lng: 3.35 };
const ENUGU = { lat: 6.44, lng: 7.5 };

async function searchLines(server, query, origin = YABA) {
  const { places } = await searchPlaces(server, { query, ...origin });
  return places.map(({ line }) => line);
}

function createStreet(name, description, point) {
  return { kind: "street", name, description, ...point };
}

test.afterEach(({ server }) => server.database.deleteFrom("places").where("isBundled", "=", false).execute());

describe("with the bundled list", () => {
  test.for([
    ["two letters", "ya", "Yaba, Lagos"],
    ["upper case", "IKEJA", "Ikeja, Lagos"],
    ["accents", "Èbúté Mẹ́tta", "Ebute Metta, Lagos"],
    ["an added hyphen", "ebute-metta", "Ebute Metta, Lagos"],
    ["an omitted hyphen", "idi araba", "Idi-Araba, Lagos"],
    ["a split word", "ala-gomeji", "Alagomeji, Lagos"],
    ["joined words", "portharcourt", "Port Harcourt, Rivers State"],
    ["an area's short form", "VI", "Victoria Island, Lagos"],
    ["a city's short form", "PH", "Port Harcourt, Rivers State"],
    ["an Arabic numeral", "Wuse 2", "Wuse II, Abuja"],
    ["a deleted letter", "surlere", "Surulere, Lagos"],
    ["an inserted letter", "surullere", "Surulere, Lagos"],
    ["a substituted first letter", "zurulere", "Surulere, Lagos"],
    ["transposed letters", "surulree", "Surulere, Lagos"],
    ["a typo in a prefix", "sruule", "Surulere, Lagos"],
    ["a trailing city", "maryland enugu", "Maryland, Enugu"],
    ["a trailing state", "jos plateau", "Jos, Plateau State"],
    ["an unknown street", "12 Unmapped Close, Ikeja", "12 Unmapped Close, Ikeja, Lagos"],
  ])("handles %s: %j", async ([, query, expectedLine], { server }) => {
    const lines = await searchLines(server, query);
    expect(lines[0]).toBe(expectedLine);
  });

  test.for([
    [YABA, ["Maryland, Lagos", "Maryland, Enugu"]],
    [ENUGU, ["Maryland, Enugu", "Maryland, Lagos"]],
  ])("ranks the namesake nearest to %j first", async ([origin, expectedLines], { server }) => {
    expect(await searchLines(server, "maryland", origin)).toEqual(expectedLines);
  });

  test("corrects a typo that is also the name of a distant town", async ({ server }) => {
    expect(await searchLines(server, "yabo")).toContain("Yaba, Lagos");
  });

  test.for(["", "y", "%%", "\0\0", "qxzqxz"])("returns no places for %j", async (query, { server }) => {
    expect(await searchLines(server, query)).toEqual([]);
  });

  test("returns at most 8 places", async ({ server }) => {
    expect(await searchLines(server, "ka")).toHaveLength(8);
  });
});

describe("with imported places", () => {
  const IMPORTED_PLACES = [
    createStreet("Allen Avenue", "Ikeja, Lagos", IKEJA),
    createStreet("Church Street", "Ikeja, Lagos", IKEJA),
    createStreet("Church Street", "Yaba, Lagos", YABA),
    createStreet("Herbert Macaulay Way", "Sabo, Lagos", { lat: 6.506, lng: 3.378 }),
    createStreet("Montgomery Rd", "Yaba, Lagos", YABA),
    { kind: "landmark", name: "1004 Estate", description: "Victoria Island, Lagos", lat: 6.435, lng: 3.432 },
    { kind: "landmark", name: "Montgomery Hotel", description: "Yaba, Lagos", ...YABA },
  ];

  test.for([
    ["a house number and a typo", "12 herbert macauley way", "12 Herbert Macaulay Way, Sabo, Lagos"],
    ["a house number on a landmark's street", "4 montgomery", "4 Montgomery Rd, Yaba, Lagos"],
    ["a number in a name", "1004 estate", "1004 Estate, Victoria Island, Lagos"],
    ["an omitted first word", "macaulay", "Herbert Macaulay Way, Sabo, Lagos"],
    ["an abbreviation in the query", "allen av.", "Allen Avenue, Ikeja, Lagos"],
    ["an abbreviation in the name", "montgomery road", "Montgomery Rd, Yaba, Lagos"],
    ["a wrong street type", "herbert macaulay road", "Herbert Macaulay Way, Sabo, Lagos"],
    ["a trailing area", "Church St, Ikeja", "Church Street, Ikeja, Lagos"],
    ["a partly typed trailing area", "church st ikej", "Church Street, Ikeja, Lagos"],
    ["a neighbouring trailing area", "herbert macaulay, yaba", "Herbert Macaulay Way, Sabo, Lagos"],
    ["an unknown trailing area", "allen avenue, qxzqxz", "Allen Avenue, Ikeja, Lagos"],
    ["a full address", "No. 5, church st, Ikeja, Lagos State, Nigeria", "No. 5 Church Street, Ikeja, Lagos"],
  ])("handles %s: %j", async ([, query, expectedLine], { server }) => {
    await insertPlaces(server.database, IMPORTED_PLACES);
    const lines = await searchLines(server, query);
    expect(lines[0]).toBe(expectedLine);
  });

  test("finds a street in a trailing city when 100 namesakes are nearer", async ({ server }) => {
    const namesakes = Array.from({ length: 100 }, () => createStreet("Church Street", "Yaba, Lagos", YABA));
    await insertPlaces(server.database, [...namesakes, createStreet("Church Street", "Asata, Enugu", ENUGU)]);
    expect(await searchLines(server, "church street enugu")).toEqual(["Church Street, Asata, Enugu"]);
  });
});
