import { buildApp } from "../src/app.js";
import { migrateDatabase } from "../src/database.js";
import { createSmtpMailer } from "../src/smtpMailer.js";
import { startDatabaseProxy } from "./databaseProxy.js";
import { startMailbox } from "./mailbox.js";
import { createTestSchema } from "./testDatabase.js";

export const EMAIL = "alex@example.com";
export const PASSWORD = "holeshot 132 ft";

/** Calls the server at `url` over HTTP, and reads its codes from `mailbox`. */
export const createTestClient = (url, mailbox) => {
  const sendRequest = async (method, path, { json, token, headers, body } = {}) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(json !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body ?? JSON.stringify(json),
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };

  const requestCode = (email = EMAIL) =>
    sendRequest("POST", "/auth/request-code", { json: { email } });

  const receiveCode = async (email = EMAIL) => {
    await requestCode(email);
    return mailbox.getLatestCode(email);
  };

  const verifyCredentials = (credentials) =>
    sendRequest("POST", "/auth/verify", { json: { email: EMAIL, ...credentials } });

  /** Signs in with an emailed code, and resolves to the token. */
  const signIn = async ({ email = EMAIL, password } = {}) => {
    const response = await verifyCredentials({ email, password, code: await receiveCode(email) });
    if (response.status !== 200) throw new Error(`Sign-in returned status=${response.status}`);
    return response.body.token;
  };

  const getSession = (token) => sendRequest("GET", "/auth/session", { token });

  return { sendRequest, requestCode, receiveCode, verifyCredentials, signIn, getSession };
};

/** The real server on loopback, with its own PostgreSQL schema and SMTP server. */
export const startTestServer = async ({ trustProxy, passwordScryptCost, configureApp } = {}) => {
  const schema = await createTestSchema();
  // The migration lock covers the whole database, and test files run in parallel.
  await migrateDatabase(schema.url, { noLock: true });
  const databaseProxy = await startDatabaseProxy(schema);
  const mailbox = await startMailbox();
  const logLines = [];

  const app = await buildApp({
    databaseUrl: databaseProxy.url,
    mailer: createSmtpMailer({ smtpUrl: mailbox.url, from: "Slipline <accounts@example.com>" }),
    trustProxy,
    passwordScryptCost,
    loggerOptions: {
      base: null,
      timestamp: false,
      stream: { write: (line) => logLines.push(line) },
    },
  });
  configureApp?.(app);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  /** Ages every code and session by a PostgreSQL interval, such as "10 minutes". */
  const advanceTime = async (interval) => {
    for (const table of ["email_codes", "sessions", "deleted_account_tokens"]) {
      await schema.query(`UPDATE ${table} SET expires_at = expires_at - $1::interval`, [interval]);
    }
  };

  const close = async () => {
    await app.close();
    databaseProxy.close();
    await Promise.all([mailbox.stop(), schema.drop()]);
  };

  return {
    ...createTestClient(url, mailbox),
    url,
    schema,
    databaseProxy,
    mailbox,
    logLines,
    advanceTime,
    close,
  };
};

/** Starts a server that closes when the node:test `context` ends. */
export const setUpServer = async (context, options) => {
  const server = await startTestServer(options);
  context.after(server.close);
  return server;
};
