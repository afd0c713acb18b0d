import { createTransport } from "nodemailer";
import { CODE_LIFETIME_MINUTES } from "../../src/services/account/accountRules.mjs";
import { ApiError } from "./ApiError.js";

const TIMEOUT_MS = 5000;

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
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    sendCode: (delivery) => transport.sendMail(composeMessage(delivery)).catch(rethrowSmtpError),
  };
};
