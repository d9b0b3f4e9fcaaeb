import { spawnSync } from "node:child_process";
import path from "node:path";
import { expect } from "vitest";
import { createUser } from "../test/accountFixtures.js";
import { test } from "../test/serverTest.js";

function runGrantSupport(server, ...args) {
  return spawnSync(process.execPath, [path.join(import.meta.dirname, "grantSupport.js"), ...args], {
    env: { DATABASE_URL: server.context.config.databaseUrl },
    encoding: "utf8",
  });
}

test("grants the support role to the account with that email, in any case", async ({ server }) => {
  const user = await createUser(server, { email: "zainab@kawo.test" });
  expect(runGrantSupport(server, "Zainab@Kawo.test")).toMatchObject({ status: 0 });
  expect(await user.get("/me")).toMatchObject({ roles: ["customer", "support"], activeRole: "support" });
});

test("does not add the role twice", async ({ server }) => {
  const user = await createUser(server, { roles: ["customer", "support"] });
  expect(runGrantSupport(server, user.email)).toMatchObject({ status: 0 });
  expect((await user.get("/me")).roles).toEqual(["customer", "support"]);
});

test.for([
  [["nobody@kawo.test"], "No account has the email nobody@kawo.test. Sign in to the app with it first.\n"],
  [[], "Usage: npm run grant:support -- <email>\n"],
])("exits with status 1 for the arguments %j", ([args, expectedMessage], { server }) => {
  expect(runGrantSupport(server, ...args)).toMatchObject({ status: 1, stderr: expectedMessage });
});

test("does not grant the role to an earlier holder of a reassigned email", async ({ server }) => {
  const earlierHolder = await createUser(server, { email: "ops@kawo.test", authId: "earlier-holder" });
  await createUser(server, { email: "ops@kawo.test" });
  expect(runGrantSupport(server, "ops@kawo.test")).toMatchObject({ status: 0 });
  expect((await earlierHolder.get("/me")).roles).toEqual(["customer"]);
});
