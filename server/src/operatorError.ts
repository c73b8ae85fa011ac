/** A failure that the operator can correct, such as a wrong setting. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** Runs a process's main function. An OperatorError prints as one line, without a stack trace. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
