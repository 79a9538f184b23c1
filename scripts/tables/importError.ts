/** Input that the import refuses. Its message is shown without a stack trace. */
export class ImportError extends Error {}
