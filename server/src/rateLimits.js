import rateLimitPlugin from "@fastify/rate-limit";
import { ApiError } from "./ApiError.js";

/** Each limit tracks this many keys in memory and evicts the least recently used. */
const MAX_KEY_COUNT = 100_000;

const getEmail = (request) => request.body.email;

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

const createAddressAndEmailLimit = (app, { maxPerAddress, maxPerEmail, timeWindow }) => {
  const limitAddress = createLimit(app, { max: maxPerAddress, timeWindow });
  const limitEmail = createLimit(app, { max: maxPerEmail, timeWindow, keyGenerator: getEmail });
  return (request, task) => limitAddress(request, () => limitEmail(request, task));
};

/** Limits every route by client address, and resolves to the stricter limits that routes apply. */
export const registerRateLimits = async (app) => {
  await app.register(rateLimitPlugin, {
    max: 300,
    timeWindow: "1 minute",
    cache: MAX_KEY_COUNT,
    errorResponseBuilder: (_, usage) => createRateLimitError(usage),
  });

  return {
    limitCodeRequest: createAddressAndEmailLimit(app, {
      maxPerAddress: 60,
      maxPerEmail: 5,
      timeWindow: "1 hour",
    }),
    limitVerification: createAddressAndEmailLimit(app, {
      maxPerAddress: 100,
      maxPerEmail: 20,
      timeWindow: "15 minutes",
    }),
  };
};
