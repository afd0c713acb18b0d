/** An expected failure. Screens translate `code` and `details`; `message` is for developers. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "CodedError";
    this.code = code;
    this.details = details;
  }
}
