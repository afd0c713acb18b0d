import assert from "node:assert/strict";
import { test } from "node:test";
import { UNKNOWN_RECIPIENT } from "./mailbox.js";
import { EMAIL, PASSWORD, setUpServer } from "./testServer.js";

test("the database holds no code, password or token in plain text", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn({ password: PASSWORD });
  const code = await server.receiveCode();

  const [row] = await server.schema.query("SELECT * FROM accounts, sessions, email_codes");

  const storedText = Object.values(row).join(" ") + row.token_hash.toString("base64url");
  assert.deepEqual(
    [code, PASSWORD, token].filter((secret) => storedText.includes(secret)),
    [],
  );
  assert.match(row.password_hash, /^scrypt:16384:8:5:/);
});

test("the log holds no code, password, token or email address", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn({ password: PASSWORD });
  const code = server.mailbox.getLatestCode(EMAIL);
  await server.sendRequest("GET", `/auth/session?token=${token}`, { token });
  await server.sendRequest("GET", `/${token}`);
  await server.requestCode(UNKNOWN_RECIPIENT);
  server.databaseProxy.disconnect();
  await server.verifyCredentials({ code, password: PASSWORD });

  // A response time has enough digits to contain the code by chance.
  const log = server.logLines.join("").replaceAll(/"responseTime":[\d.]+/g, "");

  assert.match(log, /"route":"\/auth\/verify".*emailRejected.*databaseUnavailable/s);
  assert.deepEqual(
    [code, PASSWORD, token, "@example.com"].filter((secret) => log.includes(secret)),
    [],
  );
});
