import assert from "node:assert/strict";
import { test } from "node:test";
import { buildApp } from "../src/app.js";
import { setUpServer } from "./testServer.js";

const countRows = async ({ schema }) => {
  const [rowCounts] = await schema.query(
    `SELECT (SELECT count(*)::int FROM accounts) AS accounts,
            (SELECT count(*)::int FROM sessions) AS sessions,
            (SELECT count(*)::int FROM email_codes) AS codes`,
  );
  return rowCounts;
};

for (const [age, expectedStatus] of [
  ["89 days", 200],
  ["90 days", 401],
]) {
  test(`a token aged ${age} gives ${expectedStatus}`, async (context) => {
    const server = await setUpServer(context);
    const token = await server.signIn();

    await server.advanceTime(age);

    assert.equal((await server.getSession(token)).status, expectedStatus);
  });
}

for (const [method, path] of [
  ["GET", "/auth/session"],
  ["DELETE", "/auth/account"],
]) {
  test(`${method} ${path} refuses a missing or unknown token`, async (context) => {
    const server = await setUpServer(context);

    for (const token of [undefined, "unknown"]) {
      const { status, body } = await server.sendRequest(method, path, { token });
      assert.deepEqual([status, body.error], [401, "invalidToken"]);
    }
  });
}

test("signing out ends only that session", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn();
  const otherToken = await server.signIn();

  await server.sendRequest("POST", "/auth/signout", { token });

  assert.equal((await server.getSession(token)).status, 401);
  assert.equal((await server.getSession(otherToken)).status, 200);
});

test("deleting an account removes its sessions and codes", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn();
  await server.requestCode();

  const response = await server.sendRequest("DELETE", "/auth/account", { token });

  assert.equal(response.status, 204);
  assert.deepEqual(await countRows(server), { accounts: 0, sessions: 0, codes: 0 });
});

test("a repeated deletion succeeds and keeps a new account with that email", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn();
  await server.sendRequest("DELETE", "/auth/account", { token });
  const newToken = await server.signIn();

  const { status } = await server.sendRequest("DELETE", "/auth/account", { token });

  assert.equal(status, 204);
  assert.equal((await server.getSession(newToken)).status, 200);
});

for (const [age, expectedError] of [
  ["89 days", "accountDeleted"],
  ["90 days", "invalidToken"],
]) {
  test(`a deleted account's other token, aged ${age}, gives ${expectedError}`, async (context) => {
    const server = await setUpServer(context);
    const otherToken = await server.signIn();
    await server.sendRequest("DELETE", "/auth/account", { token: await server.signIn() });

    await server.advanceTime(age);

    const { status, body } = await server.getSession(otherToken);
    assert.deepEqual([status, body.error], [401, expectedError]);
  });
}

test("deleting an account keeps the other accounts", async (context) => {
  const server = await setUpServer(context);
  const otherToken = await server.signIn({ email: "o'brien+rc@example.com" });

  await server.sendRequest("DELETE", "/auth/account", { token: await server.signIn() });

  assert.equal((await server.getSession(otherToken)).body.email, "o'brien+rc@example.com");
});

test("startup deletes only the expired codes and sessions", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();
  await server.requestCode("sam@example.com");
  await server.advanceTime("90 days");
  await server.signIn();
  await server.requestCode();

  const app = await buildApp({ databaseUrl: server.schema.url });
  await app.ready();
  await app.close();

  assert.deepEqual(await countRows(server), { accounts: 1, sessions: 1, codes: 1 });
});
