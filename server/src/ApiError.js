const ERROR_DEFINITIONS = {
  invalidRequest: { statusCode: 400, message: "The request could not be read." },
  invalidCode: { statusCode: 401, message: "That code is wrong or no longer valid." },
  invalidPassword: { statusCode: 401, message: "That email and password don't match." },
  invalidToken: { statusCode: 401, message: "The bearer token is missing, expired or revoked." },
  accountDeleted: { statusCode: 401, message: "The bearer token's account has been deleted." },
  notFound: { statusCode: 404, message: "No route matches the method and path." },
  bodyTooLarge: { statusCode: 413, message: "The request is too large." },
  emailRejected: { statusCode: 422, message: "Email can't be delivered to that address." },
  rateLimited: { statusCode: 429, message: "Too many tries. Try again later." },
  internalError: { statusCode: 500, message: "Something went wrong. Try again later." },
  databaseUnavailable: { statusCode: 503, message: "Accounts are unavailable. Try again shortly." },
  mailUnavailable: { statusCode: 503, message: "Email can't be sent now. Try again shortly." },
};

/** `code`, `message` and `details` go to the client. `diagnostics` goes only to the log. */
export class ApiError extends Error {
  constructor(code, { message = ERROR_DEFINITIONS[code].message, details, diagnostics } = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.statusCode = ERROR_DEFINITIONS[code].statusCode;
    this.details = details;
    this.diagnostics = diagnostics;
  }
}
