import assert from "node:assert/strict";
import { test } from "node:test";
import { EMAIL, PASSWORD, setUpServer } from "./testServer.js";

const INVALID_EMAILS = [
  undefined,
  null,
  "",
  "alex",
  "alex@example",
  "alex@example.com, sam@example.com",
  "alex@example.com\r\nBcc: sam@example.com",
  "alex\u0000@example.com",
  `${"a".repeat(243)}@example.com`,
  [EMAIL],
  { toString: 1 },
];

const INVALID_CREDENTIALS = [
  [{}, "Either code or password is required."],
  [{ code: "12345" }, "Enter the 6 digits from the email."],
  [{ code: 123456 }, "code must be a string."],
  [{ password: "1234567" }, "A password has at least 8 characters."],
  [{ password: "a".repeat(129) }, "A password has at most 128 characters."],
];

/** For tests that only count password guesses, each of which costs 0.3 s of hashing by default. */
const GUESSING_OPTIONS = { trustProxy: "loopback", passwordScryptCost: { N: 16, r: 1, p: 1 } };

const sendConcurrently = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));

const countRateLimited = (responses) => responses.filter(({ status }) => status === 429).length;

const verifyFromAddress = (server, address, index) =>
  server.sendRequest("POST", "/auth/verify", {
    json: { email: `racer${index}@example.com`, code: "123456" },
    headers: { "x-forwarded-for": address },
  });

const verifyEmailFromAddress = (server, address, credentials) =>
  server.sendRequest("POST", "/auth/verify", {
    json: { email: EMAIL, ...credentials },
    headers: { "x-forwarded-for": address },
  });

test("an invalid email gives 400 and sends nothing", async (context) => {
  const server = await setUpServer(context);

  for (const email of INVALID_EMAILS) {
    const response = await server.sendRequest("POST", "/auth/request-code", { json: { email } });
    assert.deepEqual([response.status, response.body.field], [400, "email"], JSON.stringify(email));
  }

  assert.deepEqual(server.mailbox.messages, []);
});

test("malformed credentials give 400 with the cause", async (context) => {
  const server = await setUpServer(context);

  for (const [credentials, expectedMessage] of INVALID_CREDENTIALS) {
    const { status, body } = await server.verifyCredentials(credentials);
    assert.deepEqual([status, body.message], [400, expectedMessage]);
  }
});

test("a body that is not a JSON object gives 400", async (context) => {
  const server = await setUpServer(context);
  const headers = { "content-type": "application/json" };

  for (const body of ["", "{", "null", "[]", "7"]) {
    const response = await server.sendRequest("POST", "/auth/verify", { headers, body });
    assert.deepEqual([response.status, response.body.error], [400, "invalidRequest"], body);
  }
});

test("a body over 4096 bytes gives 413", async (context) => {
  const server = await setUpServer(context);

  const { status, body } = await server.verifyCredentials({ password: "a".repeat(4096) });

  assert.deepEqual([status, body.error], [413, "bodyTooLarge"]);
});

test("the sixth code for one email in an hour is refused with the time to wait", async (context) => {
  const server = await setUpServer(context);
  await sendConcurrently(5, () => server.requestCode());

  const { status, headers, body } = await server.requestCode(" ALEX@example.com");

  assert.deepEqual([status, body.error], [429, "rateLimited"]);
  assert.ok(body.retryAfterSeconds > 3500 && body.retryAfterSeconds <= 3600);
  assert.equal(headers.get("retry-after"), String(body.retryAfterSeconds));
  assert.equal(server.mailbox.messages.length, 5);
});

test("one address can make 60 code requests an hour", async (context) => {
  const server = await setUpServer(context);
  await sendConcurrently(59, () => server.requestCode());

  assert.equal((await server.requestCode("sam@example.com")).status, 204);
  assert.equal((await server.requestCode("kim@example.com")).status, 429);
});

test("one address can verify one email 20 times in 15 minutes", async (context) => {
  const server = await setUpServer(context);

  const responses = await sendConcurrently(21, () => server.verifyCredentials({ code: "123456" }));

  assert.equal(countRateLimited(responses), 1);
  assert.equal((await server.verifyCredentials({ password: "any password" })).status, 429);
});

for (const [name, credentials] of [
  ["codes", { code: "123456" }],
  ["passwords", { password: "wrong password" }],
]) {
  test(`wrong ${name} from another address do not block the owner's password`, async (context) => {
    const server = await setUpServer(context, GUESSING_OPTIONS);
    await server.signIn({ password: PASSWORD });
    await sendConcurrently(60, () => verifyEmailFromAddress(server, "203.0.113.1", credentials));

    assert.equal((await server.verifyCredentials({ password: PASSWORD })).status, 200);
  });
}

test("after 50 passwords from many addresses, only a code signs in", async (context) => {
  const server = await setUpServer(context, GUESSING_OPTIONS);

  const responses = await sendConcurrently(51, (index) =>
    verifyEmailFromAddress(server, `203.0.113.${index}`, { password: "wrong password" }),
  );

  assert.equal(countRateLimited(responses), 1);
  assert.equal((await server.verifyCredentials({ code: await server.receiveCode() })).status, 200);
});

for (const [name, formatAddress] of [
  ["IPv4 ports", (index) => `203.0.113.1:${50_000 + index}`],
  ["IPv6 ports", (index) => `[2001:db8::1]:${50_000 + index}`],
  ["the addresses of one IPv6 /64", (index) => `2001:db8::${index}`],
]) {
  test(`${name} in X-Forwarded-For share each limit`, async (context) => {
    const server = await setUpServer(context, { trustProxy: "loopback" });

    const responses = await sendConcurrently(101, (index) =>
      verifyEmailFromAddress(server, formatAddress(index), { code: "123456" }),
    );

    assert.equal(countRateLimited(responses), 81);
    assert.equal((await verifyFromAddress(server, formatAddress(101), 0)).status, 429);
  });
}

test("X-Forwarded-For from an untrusted peer does not avoid the address limit", async (context) => {
  const server = await setUpServer(context, { trustProxy: "192.0.2.1" });

  const responses = await sendConcurrently(101, (index) =>
    verifyFromAddress(server, `203.0.113.${index}`, index),
  );

  assert.equal(countRateLimited(responses), 1);
});

test("behind a trusted proxy each client address has its own limit", async (context) => {
  const server = await setUpServer(context, { trustProxy: "loopback" });
  await sendConcurrently(100, (index) => verifyFromAddress(server, "203.0.113.1", index));

  assert.equal((await verifyFromAddress(server, "203.0.113.1", 0)).status, 429);
  assert.equal((await verifyFromAddress(server, "203.0.113.2", 0)).status, 401);
});

test("one address can make 300 requests a minute", async (context) => {
  const server = await setUpServer(context);

  const responses = [];
  for (let index = 0; index < 301; index += 1) responses.push(await server.getSession());

  assert.equal(countRateLimited(responses), 1);
});
