import assert from "node:assert/strict";
import { test } from "node:test";
import { UNKNOWN_RECIPIENT } from "./mailbox.js";
import { setUpServer } from "./testServer.js";

test("a database outage gives 503, not 401, and the server recovers", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn();

  server.databaseProxy.disconnect();
  const { status, body } = await server.getSession(token);
  server.databaseProxy.reconnect();

  assert.deepEqual([status, body.error], [503, "databaseUnavailable"]);
  assert.equal((await server.getSession(token)).status, 200);
});

test("the health check reports a database outage", async (context) => {
  const server = await setUpServer(context);
  assert.deepEqual((await server.sendRequest("GET", "/health")).body, { status: "ok" });

  server.databaseProxy.disconnect();

  assert.equal((await server.sendRequest("GET", "/health")).status, 503);
});

test("no code is emailed in a database outage", async (context) => {
  const server = await setUpServer(context);
  server.databaseProxy.disconnect();

  assert.equal((await server.requestCode()).status, 503);
  assert.deepEqual(server.mailbox.messages, []);
});

test("a connection lost during sign-in does not consume the code", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();

  server.databaseProxy.disconnectOnStatement("INSERT INTO sessions");
  const { status } = await server.verifyCredentials({ code });
  server.databaseProxy.reconnect();

  assert.equal(status, 503);
  assert.equal((await server.verifyCredentials({ code })).status, 200);
});

test("an SMTP outage gives 503 and leaves the previous code valid", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();
  await server.mailbox.stop();

  const { status, body } = await server.requestCode();

  assert.deepEqual([status, body.error], [503, "mailUnavailable"]);
  assert.equal((await server.verifyCredentials({ code })).status, 200);
});

test("retries in an SMTP outage do not block the email after recovery", async (context) => {
  const server = await setUpServer(context);
  await server.mailbox.stop();
  for (let index = 0; index < 6; index += 1) await server.requestCode();

  await server.mailbox.start();

  assert.equal((await server.requestCode()).status, 204);
});

test("a recipient that the SMTP server rejects gives 422", async (context) => {
  const server = await setUpServer(context);

  const { status, body } = await server.requestCode(UNKNOWN_RECIPIENT);

  assert.deepEqual([status, body.error], [422, "emailRejected"]);
});

test("an SQL error gives 500 without its details", async (context) => {
  const server = await setUpServer(context);
  await server.schema.query("DROP TABLE sessions");

  const { status, body } = await server.getSession("token");

  assert.equal(status, 500);
  assert.deepEqual(body, {
    error: "internalError",
    message: "Something went wrong. Try again later.",
  });
});
