import { MAX_SYNC_RETRIES } from "@stringline/domain/limits";

// Ops and uploads share these states. `flag` is null, or `{ reason, error }` where `reason` is
// "rejected" (the server refused it) or "exhausted" (its retries ran out).

const FIRST_RETRY_DELAY_MS = 2000;
const LONGEST_RETRY_DELAY_MS = FIRST_RETRY_DELAY_MS * 2 ** (MAX_SYNC_RETRIES - 1);

export const UNSENT_STATE = { attempts: 0, retryAt: 0, flag: null };

export function isRejected(entry) {
  return entry.flag?.reason === "rejected";
}

/** A `retryAt` beyond the longest delay means that the phone's clock was set back. */
export function isWaitingToRetry(entry, nowMs) {
  return !entry.flag && entry.retryAt > nowMs && entry.retryAt <= nowMs + LONGEST_RETRY_DELAY_MS;
}

export function isDue(entry, nowMs) {
  return !entry.flag && !isWaitingToRetry(entry, nowMs);
}

function createFlag(reason, { code, message, details }) {
  return { reason, error: { code, message, details } };
}

export function markRejected(entry, error) {
  return { ...entry, flag: createFlag("rejected", error) };
}

/** Counts a failed attempt: the delay doubles each time, and the last retry flags the entry. */
export function markFailed(entry, error, nowMs) {
  const attempts = entry.attempts + 1;
  if (attempts > MAX_SYNC_RETRIES)
    return { ...entry, attempts, flag: createFlag("exhausted", error) };
  return { ...entry, attempts, retryAt: nowMs + FIRST_RETRY_DELAY_MS * 2 ** entry.attempts };
}

/** True when `error` says nothing about the entry itself, so the queue waits and counts no attempt. */
export function isQueueWideError(error) {
  return (
    error.code === "offline" ||
    error.code === "membership_not_found" ||
    error.code === "storage_failed" ||
    [401, 402, 429].includes(error.status)
  );
}
