import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout as waitForDelay } from "node:timers/promises";
import { EMAIL, setUpServer } from "./testServer.js";

describe("a relay that is slow to acknowledge", { concurrency: true, timeout: 30_000 }, () => {
  test("does not hold up the response, and its code signs in", async (context) => {
    const server = await setUpServer(context);
    const releaseAcknowledgement = server.mailbox.holdAcknowledgements();

    const { status } = await server.requestCode();
    releaseAcknowledgement();

    assert.equal(status, 204);
    const code = server.mailbox.getLatestCode(EMAIL);
    assert.equal((await server.verifyCredentials({ code })).status, 200);
  });

  test("has its late failure logged", async (context) => {
    const server = await setUpServer(context);
    const releaseAcknowledgement = server.mailbox.holdAcknowledgements();
    const findFailureLine = () =>
      server.logLines.find((line) => line.includes("slowDeliveryFailed"));
    await server.requestCode();

    releaseAcknowledgement(Object.assign(new Error("Queue full"), { responseCode: 452 }));
    while (!findFailureLine()) await waitForDelay(10, null, { signal: context.signal });

    assert.equal(JSON.parse(findFailureLine()).diagnostics.responseCode, 452);
  });
});
