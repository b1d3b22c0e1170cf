import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../../errors.js";
import { hashToken } from "./tokens.js";

function createLimiter(dataSource, { name, points, durationSeconds }) {
  return new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: "typeorm",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
}

/** Counts one attempt of `key` against `limit`, `{ name, points, durationSeconds }`. */
export async function consumeRateLimit({ dataSource }, limit, key) {
  try {
    await createLimiter(dataSource, limit).consume(hashToken(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(
      "rate_limited",
      `${limit.name} exceeds ${limit.points} attempts in ${limit.durationSeconds} s`,
      { retryAfterSeconds },
    );
  }
}

export async function resetRateLimit({ dataSource }, limit, key) {
  await createLimiter(dataSource, limit).delete(hashToken(key));
}
