import alertUrl from "@kawo/mobile/assets/sounds/alert.wav";

/** Mirrors its state in `document.body.dataset.alertSound` ("playing" or "stopped") for end-to-end tests. */
export function createAlertSound() {
  const audio = new window.Audio(alertUrl);
  audio.loop = true;
  document.body.dataset.alertSound = "stopped";

  return {
    async start() {
      document.body.dataset.alertSound = "playing";
      try {
        await audio.play();
      } catch {
        // Browsers refuse to play before the first interaction with the page.
      }
    },
    stop() {
      document.body.dataset.alertSound = "stopped";
      audio.pause();
      audio.currentTime = 0;
    },
  };
}
