import { ApiError } from "./ApiError.js";

const convertToApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError("bodyTooLarge");
  if (error.statusCode < 500) return new ApiError("invalidRequest", { message: error.message });
  // Only the stack is logged: other properties, such as PostgreSQL's `detail`, quote row values.
  return new ApiError("internalError", { diagnostics: error.stack });
};

/** Returns a Fastify error handler whose response body is formatBody(apiError, request). */
export const createErrorHandler = (formatBody) => async (error, request, reply) => {
  const apiError = convertToApiError(error);
  const { code, statusCode, details, diagnostics } = apiError;
  if (diagnostics) request.log.error({ diagnostics }, code);
  if (code === "rateLimited") reply.header("retry-after", details.retryAfterSeconds);
  reply.code(statusCode);
  return formatBody(apiError, request);
};
