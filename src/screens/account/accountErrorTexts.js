const ERROR_TEXTS = {
  serverUnreachable: "No connection. Try again when you have signal.",
  requestTimeout: "No answer from Slipline. Check your signal and try again.",
  invalidCode: "That code is wrong or no longer valid. Try again, or send a new one.",
  invalidPassword: "That email and password don't match. Try again, or use a code.",
  invalidToken: "Your session has ended. Sign in and try again.",
  emailRejected: "We can't deliver to that address. Check the spelling.",
  mailUnavailable: "We can't send email right now. Try again in a few minutes.",
  databaseUnavailable: "Accounts are down right now. Try again in a few minutes.",
};

export const describeAccountError = ({ code, details }) => {
  if (code === "rateLimited") {
    return `Too many tries. Try again in ${Math.ceil(details.retryAfterSeconds / 60)} min.`;
  }
  return ERROR_TEXTS[code] ?? "That didn't work. Try again in a few minutes.";
};
