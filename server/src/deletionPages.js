import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { CODE_LIFETIME_MINUTES } from "../../src/services/account/accountRules.mjs";

const STYLESHEET = readFileSync(new URL("deletionPages.css", import.meta.url), "utf8");

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLESHEET).digest("base64")}'`,
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

const escapeHtml = (value = "") =>
  String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const renderPage = (title, content) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Slipline</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Slipline</header>
    <main>
      <h1>${title}</h1>
      ${content}
      <h2>Your subscription continues</h2>
      <p>Deleting an account doesn't stop billing. Cancel in the App Store or Google Play.</p>
      <h2>Your passes stay on your phone</h2>
      <p>We never receive your runs, drivers or vehicles. Uninstall Slipline to remove them.</p>
    </main>
  </body>
</html>`;

const renderField = ({ name, label, attributes, errorMessage }) => `
  <label for="${name}">${label}</label>
  <input id="${name}" name="${name}" ${attributes} required
    aria-invalid="${Boolean(errorMessage)}" aria-describedby="error">
  <p id="error" role="alert">${escapeHtml(errorMessage)}</p>`;

// Links and form actions are relative, so that a proxy can serve the pages under a path prefix.
export const renderEmailPage = ({ email, errorMessage }) => {
  const attributes = `type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return renderPage(
    "Delete your account",
    `<p>This erases your email address and password for good, and signs you out on every phone.</p>
    <form method="post" action="delete-account">
      ${renderField({ name: "email", label: "Email", attributes, errorMessage })}
      <button>Email me a code</button>
    </form>`,
  );
};

export const renderCodePage = ({ email, errorMessage }) => {
  const attributes = 'inputmode="numeric" autocomplete="one-time-code"';
  return renderPage(
    "Check your email",
    `<p>We sent a code to <strong>${escapeHtml(email)}</strong>.
      It works for ${CODE_LIFETIME_MINUTES} minutes. Deleting can't be undone.</p>
    <form method="post" action="confirm-deletion">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      ${renderField({ name: "code", label: "Code", attributes, errorMessage })}
      <button class="destructive">Delete my account</button>
      <a href="delete-account">Get a new code</a>
    </form>`,
  );
};

export const renderDeletedPage = ({ email }) =>
  renderPage(
    "Account deleted",
    `<p>Slipline now has no account for <strong>${escapeHtml(email)}</strong>.</p>`,
  );
