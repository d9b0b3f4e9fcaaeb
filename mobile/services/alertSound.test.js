import { createAudioPlayer } from "expo-audio";
import { createAlertSound } from "./alertSound.js";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));

function createFixture() {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  return { player, alertSound: createAlertSound() };
}

test("loops the alert", async () => {
  const { player, alertSound } = createFixture();

  await alertSound.start();

  expect(player.loop).toBe(true);
});

test("plays once when started twice", async () => {
  const { player, alertSound } = createFixture();

  await Promise.all([alertSound.start(), alertSound.start()]);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test("pauses on stop", async () => {
  const { player, alertSound } = createFixture();
  await alertSound.start();

  alertSound.stop();

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test("does not play when stopped while start is pending", async () => {
  const { player, alertSound } = createFixture();

  await Promise.all([alertSound.start(), alertSound.stop()]);

  expect(player.play).not.toHaveBeenCalled();
});
