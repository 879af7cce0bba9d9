/** The outcome of an operation whose failure is expected input handling rather than an exception. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
