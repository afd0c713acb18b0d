import createFastify from "fastify";
import { PASSWORD_SCRYPT_COST } from "./accounts.js";
import { ApiError } from "./ApiError.js";
import { registerAuthRoutes } from "./authRoutes.js";
import { openDatabase } from "./database.js";
import { registerDeletionRoutes } from "./deletionRoutes.js";
import { deleteExpiredCodes } from "./emailCodes.js";
import { createErrorHandler } from "./errorHandler.js";
import { removeForwardedPorts } from "./forwardedAddresses.js";
import { registerRateLimits } from "./rateLimits.js";
import { deleteExpiredSessions } from "./sessions.js";
import { compileValidator } from "./validation.js";

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 15_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Logs the matched route instead of the URL, in which a client could put a secret. */
const serializeRequest = ({ method, routeOptions, ip }) => ({
  method,
  route: routeOptions.url,
  ip,
});

const formatJsonError = ({ code, message, details }) => ({ error: code, message, ...details });

/** Deletes expired rows at startup and then periodically. */
const scheduleCleanup = (app, database) => {
  const deleteExpiredRows = async () => {
    try {
      await deleteExpiredCodes(database);
      await deleteExpiredSessions(database);
    } catch (error) {
      app.log.warn({ diagnostics: error.diagnostics ?? error.message }, "cleanupFailed");
    }
  };
  const interval = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
  app.addHook("onReady", deleteExpiredRows);
  app.addHook("onClose", async () => clearInterval(interval));
};

/** Builds the Fastify app on a migrated database. `mailer` has sendCode({ email, purpose, code }). */
export const buildApp = async ({
  databaseUrl,
  mailer,
  trustProxy,
  loggerOptions,
  passwordScryptCost = PASSWORD_SCRYPT_COST,
}) => {
  const app = createFastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    logger: { ...loggerOptions, serializers: { req: serializeRequest } },
  });
  const database = openDatabase(databaseUrl, app.log);
  app.addHook("onClose", database.close);
  scheduleCleanup(app, database);

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(createErrorHandler(formatJsonError));
  app.setNotFoundHandler(async () => {
    throw new ApiError("notFound");
  });
  app.addHook("onRequest", removeForwardedPorts);
  app.addHook("onRequest", async (_, reply) => {
    reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  });

  const rateLimits = await registerRateLimits(app);
  app.register(registerAuthRoutes, { database, mailer, rateLimits, passwordScryptCost });
  app.register(registerDeletionRoutes, { database, mailer, rateLimits });
  app.get("/health", { logLevel: "warn" }, async () => {
    await database.checkConnection();
    return { status: "ok" };
  });
  return app;
};
