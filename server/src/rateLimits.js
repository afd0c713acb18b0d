import rateLimitPlugin, { normalizeIP } from "@fastify/rate-limit";
import { ApiError } from "./ApiError.js";

/** Each limit tracks this many keys in memory and evicts the least recently used. */
const MAX_KEY_COUNT = 100_000;

const getEmail = (request) => request.body.email;

const getEmailAndAddress = (request) => `${getEmail(request)} ${normalizeIP(request.ip)}`;

const createRateLimitError = ({ ttl }) =>
  new ApiError("rateLimited", { details: { retryAfterSeconds: Math.ceil(ttl / 1000) } });

/** Returns runLimited(request, task). A task that fails in an outage is not counted. */
const createLimit = (app, options) => {
  const countRequest = app.createRateLimit({ cache: MAX_KEY_COUNT, ...options });
  return async (request, task) => {
    const usage = await countRequest(request);
    if (usage.isExceeded) throw createRateLimitError(usage);
    try {
      return await task();
    } catch (error) {
      if (error.statusCode === 503) await countRequest(request, { refund: true });
      throw error;
    }
  };
};

/** A request that outerLimit refuses is not counted by innerLimit. */
const nestLimits = (outerLimit, innerLimit) => (request, task) =>
  outerLimit(request, () => innerLimit(request, task));

/** Limits every route by client address, and resolves to the stricter limits that routes apply. */
export const registerRateLimits = async (app) => {
  await app.register(rateLimitPlugin, {
    max: 300,
    timeWindow: "1 minute",
    cache: MAX_KEY_COUNT,
    errorResponseBuilder: (_, usage) => createRateLimitError(usage),
  });

  const limitCodeRequest = nestLimits(
    createLimit(app, { max: 60, timeWindow: "1 hour" }),
    createLimit(app, { max: 5, timeWindow: "1 hour", keyGenerator: getEmail }),
  );
  // Codes need no limit per email here, because each code has a limited number of attempts.
  const limitVerification = nestLimits(
    createLimit(app, { max: 100, timeWindow: "15 minutes" }),
    createLimit(app, { max: 20, timeWindow: "15 minutes", keyGenerator: getEmailAndAddress }),
  );
  // Bounds guessing from many addresses. One address cannot reach it, even across two windows.
  const limitPasswordVerification = nestLimits(
    limitVerification,
    createLimit(app, { max: 50, timeWindow: "15 minutes", keyGenerator: getEmail }),
  );
  return { limitCodeRequest, limitVerification, limitPasswordVerification };
};
