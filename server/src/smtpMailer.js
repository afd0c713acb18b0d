import { createTransport } from "nodemailer";
import { CODE_LIFETIME_MINUTES } from "../../src/services/account/accountRules.mjs";
import { ApiError } from "./ApiError.js";

const CONNECTION_TIMEOUT_MS = 5000;
/** Outlasts the HTTP request: a relay that is slow to acknowledge a message still delivers it. */
const RESPONSE_TIMEOUT_MS = 60_000;

const PURPOSE_TEXTS = {
  signIn: "sign in to Slipline",
  deletion: "delete your Slipline account",
};

const composeMessage = ({ email, purpose, code }) => ({
  to: { address: email },
  subject: `Your code to ${PURPOSE_TEXTS[purpose]}`,
  text: [
    `Your code to ${PURPOSE_TEXTS[purpose]} is ${code}.`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join("\n\n"),
});

// The SMTP response text is not logged, because it can quote the recipient or the message.
const rethrowSmtpError = ({ code, command, responseCode }) => {
  const isRecipientRejected = command === "RCPT TO" && responseCode >= 500;
  throw new ApiError(isRecipientRejected ? "emailRejected" : "mailUnavailable", {
    diagnostics: { code, command, responseCode },
  });
};

export const createSmtpMailer = ({ smtpUrl, from }) => {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: CONNECTION_TIMEOUT_MS,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: RESPONSE_TIMEOUT_MS,
    },
    { from },
  );
  return {
    sendCode: (delivery) => transport.sendMail(composeMessage(delivery)).catch(rethrowSmtpError),
  };
};
