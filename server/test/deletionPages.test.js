import assert from "node:assert/strict";
import { test } from "node:test";
import { EMAIL, setUpServer } from "./testServer.js";

const submitForm = (server, path, fields) =>
  server.sendRequest("POST", path, { body: new URLSearchParams({ email: EMAIL, ...fields }) });

const receiveDeletionCode = async (server) => {
  await submitForm(server, "/delete-account");
  return server.mailbox.getLatestCode(EMAIL);
};

const deleteThroughPages = async (server) =>
  submitForm(server, "/confirm-deletion", { code: await receiveDeletionCode(server) });

test("the page says that billing continues", async (context) => {
  const server = await setUpServer(context);

  const { headers, body } = await server.sendRequest("GET", "/delete-account");

  assert.equal(headers.get("content-type"), "text/html; charset=utf-8");
  assert.match(body, /Deleting an account doesn't stop billing/);
});

test("the emailed code deletes the account", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();

  const { body } = await deleteThroughPages(server);

  assert.match(body, /<h1>Account deleted/);
  assert.deepEqual(await server.schema.query("SELECT FROM accounts"), []);
});

test("the result is the same with and without an account", async (context) => {
  const server = await setUpServer(context);
  await server.signIn();

  const withAccount = await deleteThroughPages(server);
  const withoutAccount = await deleteThroughPages(server);

  assert.deepEqual([withoutAccount.status, withoutAccount.body], [200, withAccount.body]);
});

test("a sign-in code shows the form again and deletes nothing", async (context) => {
  const server = await setUpServer(context);
  const token = await server.signIn();

  const { body } = await submitForm(server, "/confirm-deletion", {
    code: await server.receiveCode(),
  });

  assert.match(body, /value="alex@example.com".*That code is wrong or no longer valid/s);
  assert.equal((await server.getSession(token)).status, 200);
});

test("a deletion code does not sign in", async (context) => {
  const server = await setUpServer(context);

  const response = await server.verifyCredentials({ code: await receiveDeletionCode(server) });

  assert.equal(response.status, 401);
});

test("an invalid email is shown again as text", async (context) => {
  const server = await setUpServer(context);

  const { status, body } = await submitForm(server, "/delete-account", { email: '"><b>' });

  assert.equal(status, 400);
  assert.match(body, /value="&#34;&#62;&#60;b&#62;".*Enter an email address/s);
});

test("the page shares the API's limit on codes for one email", async (context) => {
  const server = await setUpServer(context);
  await Promise.all(Array.from({ length: 5 }, () => server.requestCode()));

  const { status, body } = await submitForm(server, "/delete-account");

  assert.equal(status, 429);
  assert.match(body, /role="alert">Too many tries/);
});
