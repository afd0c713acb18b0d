import assert from "node:assert/strict";
import { test } from "node:test";
import { EMAIL, setUpServer } from "./testServer.js";

const createWrongCode = (code) => (code === "000000" ? "000001" : "000000");

const verifyConcurrently = (server, code, requestCount) =>
  Promise.all(Array.from({ length: requestCount }, () => server.verifyCredentials({ code })));

test("the emailed code gives a token for that email", async (context) => {
  const server = await setUpServer(context);

  const { body } = await server.verifyCredentials({ code: await server.receiveCode() });

  assert.equal((await server.getSession(body.token)).body.email, "alex@example.com");
});

test("the email names its sender, purpose and lifetime", async (context) => {
  const server = await setUpServer(context);

  await server.requestCode();

  const [{ sender, recipients, source }] = server.mailbox.messages;
  assert.equal(sender, "accounts@example.com");
  assert.deepEqual(recipients, ["alex@example.com"]);
  assert.match(source, /^Subject: Your code to sign in to Slipline/m);
  assert.match(source, /It works once, for 10 minutes/);
});

test("a code works once", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();
  await server.verifyCredentials({ code });

  const { status, body } = await server.verifyCredentials({ code });

  assert.deepEqual([status, body.error], [401, "invalidCode"]);
});

test("of 20 concurrent requests that verify one code, exactly one succeeds", async (context) => {
  const server = await setUpServer(context);

  const responses = await verifyConcurrently(server, await server.receiveCode(), 20);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, ...Array(19).fill(401)]);
  assert.equal((await server.schema.query("SELECT FROM sessions")).length, 1);
});

for (const [age, expectedStatus] of [
  ["9 minutes 45 seconds", 200],
  ["10 minutes", 401],
]) {
  test(`a code aged ${age} gives ${expectedStatus}`, async (context) => {
    const server = await setUpServer(context);
    const code = await server.receiveCode();

    await server.advanceTime(age);

    assert.equal((await server.verifyCredentials({ code })).status, expectedStatus);
  });
}

for (const [attemptCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`after ${attemptCount} wrong attempts the code gives ${expectedStatus}`, async (context) => {
    const server = await setUpServer(context);
    const code = await server.receiveCode();

    await verifyConcurrently(server, createWrongCode(code), attemptCount);

    assert.equal((await server.verifyCredentials({ code })).status, expectedStatus);
  });
}

test("a new code works after the previous one was voided", async (context) => {
  const server = await setUpServer(context);
  await verifyConcurrently(server, createWrongCode(await server.receiveCode()), 5);

  const response = await server.verifyCredentials({ code: await server.receiveCode() });

  assert.equal(response.status, 200);
});

test("a new code replaces the previous one", async (context) => {
  const server = await setUpServer(context);
  const previousCode = await server.receiveCode();

  await server.signIn();

  assert.equal((await server.verifyCredentials({ code: previousCode })).status, 401);
});

test("a code does not sign in another email", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();

  const response = await server.verifyCredentials({ email: "sam@example.com", code });

  assert.equal(response.status, 401);
});

test("email case and surrounding spaces lead to the same account", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();

  await server.requestCode("  Alex@Example.COM ");
  const code = server.mailbox.getLatestCode(EMAIL);
  const response = await server.verifyCredentials({ email: "ALEX@example.com\n", code });

  assert.equal(response.status, 200);
  assert.deepEqual(await server.schema.query("SELECT email FROM accounts"), [{ email: EMAIL }]);
});

test("spaces in a pasted code are ignored", async (context) => {
  const server = await setUpServer(context);
  const code = await server.receiveCode();

  const response = await server.verifyCredentials({
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });

  assert.equal(response.status, 200);
});

test("a code request does not reveal whether the account exists", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();

  for (const email of [EMAIL, "new@example.com"]) {
    const { status, body } = await server.requestCode(email);
    assert.deepEqual([status, body], [204, ""]);
  }
});
