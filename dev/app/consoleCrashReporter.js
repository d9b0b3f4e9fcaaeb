export const consoleCrashReporter = {
  captureException: (error) => console.error(error),
};
