import assert from "node:assert/strict";
import { test } from "node:test";
import { EMAIL, PASSWORD, setUpServer } from "./testServer.js";

test("a password that was set with a code signs in", async (context) => {
  const server = await setUpServer(context);
  await server.signIn({ password: PASSWORD });

  const { body } = await server.verifyCredentials({ password: PASSWORD });

  assert.equal((await server.getSession(body.token)).body.email, "alex@example.com");
});

test("signing in with a code alone keeps the password", async (context) => {
  const server = await setUpServer(context);
  await server.signIn({ password: PASSWORD });

  await server.signIn();

  assert.equal((await server.verifyCredentials({ password: PASSWORD })).status, 200);
});

test("a reset replaces the password", async (context) => {
  const server = await setUpServer(context);
  await server.signIn({ password: PASSWORD });

  await server.signIn({ password: "a new password" });

  assert.equal((await server.verifyCredentials({ password: PASSWORD })).status, 401);
  assert.equal((await server.verifyCredentials({ password: "a new password" })).status, 200);
});

test("a reset ends the other sessions", async (context) => {
  const server = await setUpServer(context);
  const previousToken = await server.signIn();

  const token = await server.signIn({ password: PASSWORD });

  assert.equal((await server.getSession(previousToken)).status, 401);
  assert.equal((await server.getSession(token)).status, 200);
});

test("an invalid code sets no password", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();

  await server.verifyCredentials({ code: "123456", password: PASSWORD });

  assert.equal((await server.verifyCredentials({ password: PASSWORD })).status, 401);
});

test("a password that is too short does not consume the code", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();

  assert.equal((await server.verifyCredentials({ code, password: "short" })).status, 400);
  assert.equal((await server.verifyCredentials({ code })).status, 200);
});

test("composed and decomposed accents are the same password", async (context) => {
  const server = await setUpServer(context);
  await server.signIn({ password: "caf\u00e9 racer" });

  assert.equal((await server.verifyCredentials({ password: "cafe\u0301 racer" })).status, 200);
});

test("a wrong password, no password and no account give the same response", async (context) => {
  const server = await setUpServer(context);
  await server.signIn({ password: PASSWORD });
  await server.signIn({ email: "no-password@example.com" });

  for (const email of [EMAIL, "no-password@example.com", "no-account@example.com"]) {
    const { status, body } = await server.verifyCredentials({ email, password: "wrong password" });
    assert.equal(status, 401);
    assert.deepEqual(body, {
      error: "invalidPassword",
      message: "That email and password don't match.",
    });
  }
});
