import { getItemAsync, setItemAsync } from "expo-secure-store";
import { tokenStore } from "./tokenStore.js";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test("returns the stored token", async () => {
  await tokenStore.setToken("session-token");

  expect(await tokenStore.getToken()).toBe("session-token");
});

test("returns null after clearToken", async () => {
  await tokenStore.setToken("session-token");

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test("stores the token so that it is readable while the phone is locked", async () => {
  await tokenStore.setToken("session-token");

  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: "afterFirstUnlockThisDeviceOnly" });
});

test("returns null when the token cannot be decrypted", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));

  expect(await tokenStore.getToken()).toBeNull();
});
