import { types } from 'node:util';
import type { ZodError } from 'zod';

const MAX_ISSUE_COUNT = 5;

/** Formats the first validation issues on one line, each after the path of its field. */
export function formatIssues(error: ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}

export function getErrorMessage(error: unknown): string {
  return types.isNativeError(error) ? error.message : String(error);
}

/** Ends a command-line entry point with the message of `error` and exit code 1. */
export function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
