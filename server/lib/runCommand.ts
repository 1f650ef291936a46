import { ApiError, SetupError } from './errors';

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const isExpected = error instanceof SetupError || error instanceof ApiError;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on Ctrl-C or a request to stop. Repeats are ignored, since npm passes signals on. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
