/** An error with a `code` that describeError turns into a sentence. `status` is set by HTTP only. */
export class AppError extends Error {
  constructor(code, message, { status, details, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Rethrows a failure of `write` as storage_failed. */
export async function guardStorageWrite(write) {
  try {
    return await write();
  } catch (cause) {
    throw new AppError("storage_failed", `local write failed: ${cause.message}`, { cause });
  }
}
