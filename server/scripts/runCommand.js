/** Runs a command's `main` function. A failure prints its message, without a stack trace, and exits with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
