import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import alertAsset from "../assets/sounds/alert.wav";

export function createAlertSound() {
  let player = null;
  let isStarted = false;

  return {
    /** Loops the alert until `stop` is called. */
    async start() {
      if (isStarted) return;
      isStarted = true;
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
      player ??= createAudioPlayer(alertAsset);
      player.loop = true;
      // `stop` may have been called during the await.
      if (isStarted) player.play();
    },
    stop() {
      isStarted = false;
      player?.pause();
      player?.seekTo(0);
    },
  };
}
