import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export const UNKNOWN_RECIPIENT = "unknown@example.com";

/** A real SMTP server on loopback that keeps what it receives. It rejects UNKNOWN_RECIPIENT. */
export const startMailbox = async () => {
  const messages = [];
  let server;
  let port = 0;
  let acknowledgement = null;

  const checkRecipient = ({ address }, _, callback) =>
    address === UNKNOWN_RECIPIENT
      ? callback(Object.assign(new Error(`No mailbox for ${address}`), { responseCode: 550 }))
      : callback();

  const storeMessage = async (stream, { envelope }, callback) => {
    messages.push({
      sender: envelope.mailFrom.address,
      recipients: envelope.rcptTo.map(({ address }) => address),
      source: await readText(stream),
    });
    callback(await acknowledgement);
  };

  /** Withholds the reply to each message until the returned release(error) is called. */
  const holdAcknowledgements = () => {
    let release;
    acknowledgement = new Promise((resolve) => {
      release = resolve;
    });
    return release;
  };

  const start = async () => {
    server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onRcptTo: checkRecipient,
      onData: storeMessage,
    });
    const listener = server.listen(port, "127.0.0.1");
    await once(listener, "listening");
    port = listener.address().port;
  };

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    getLatestCode: (email) =>
      messages
        .findLast(({ recipients }) => recipients.includes(email))
        .source.match(/ is (\d{6})\./)[1],
    holdAcknowledgements,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
};
