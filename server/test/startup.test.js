import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { readSettings } from "../src/settings.js";
import { startMailbox } from "./mailbox.js";
import { createTestSchema } from "./testDatabase.js";
import { createTestClient, setUpServer } from "./testServer.js";

const ENTRY_PATH = fileURLToPath(new URL("../src/index.js", import.meta.url));

const createEnvironment = (database, mailbox) => ({
  ...process.env,
  DATABASE_URL: database.url,
  SMTP_URL: mailbox.url,
  MAIL_FROM: "accounts@example.com",
  HOST: "127.0.0.1",
  PORT: "0",
});

const runEntry = (env) => spawnSync(process.execPath, [ENTRY_PATH], { env, encoding: "utf8" });

const readServerUrl = async (child) => {
  for await (const line of createInterface(child.stdout)) {
    const match = line.match(/listening at (http:[^"]+)/);
    if (match) return match[1];
  }
  throw new Error("The server exited before listening");
};

test("startup names every missing setting and exits with code 1", () => {
  const { status, stderr } = runEntry({ PORT: "" });

  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/^\w+(?= is not set)/gm), [
    "DATABASE_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "PORT",
  ]);
});

test("an invalid setting is named without its value", () => {
  const environment = {
    DATABASE_URL: "postgres://localhost/slipline",
    SMTP_URL: "user:secret@localhost",
    MAIL_FROM: "accounts@example.com",
    PORT: "http",
  };

  assert.throws(() => readSettings(environment), {
    message:
      "SMTP_URL must start with smtp:// or smtps://.\nPORT must be an integer from 0 to 65535.",
  });
});

test("startup names DATABASE_URL when PostgreSQL is unreachable", async (context) => {
  const { databaseProxy, mailbox } = await setUpServer(context);
  databaseProxy.close();

  const { status, stderr } = runEntry(createEnvironment(databaseProxy, mailbox));

  assert.equal(status, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL at DATABASE_URL: .*ECONNREFUSED/);
});

test("the entry point serves sign-in from an empty schema until SIGTERM", async (context) => {
  const [schema, mailbox] = await Promise.all([createTestSchema(), startMailbox()]);
  const child = spawn(process.execPath, [ENTRY_PATH], { env: createEnvironment(schema, mailbox) });
  context.after(() => child.kill());
  context.after(() => Promise.all([mailbox.stop(), schema.drop()]));

  const token = await createTestClient(await readServerUrl(child), mailbox).signIn();
  child.kill("SIGTERM");

  assert.match(token, /^[\w-]{43}$/);
  assert.deepEqual(await once(child, "exit"), [0, null]);
});
