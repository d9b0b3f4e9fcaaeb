import { outboxSlice } from "./outboxSlice.js";
import { sessionEnded, sessionStarted } from "./sessionSlice.js";

function restoreMessage(status) {
  return outboxSlice.reducer([], sessionStarted({ outbox: [{ clientId: "client-1", status }] }));
}

test("a message that was being sent is restored as failed", () => {
  expect(restoreMessage("sending")).toMatchObject([{ clientId: "client-1", status: "failed" }]);
});

test("a sent message is not restored", () => {
  expect(restoreMessage("sent")).toEqual([]);
});

test("the end of a session empties the outbox", () => {
  expect(outboxSlice.reducer(restoreMessage("failed"), sessionEnded())).toEqual([]);
});
