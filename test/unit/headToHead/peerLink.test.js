import { createPeerLink } from "../../../src/services/headToHead/peerLink";
import { createEmitter } from "../../../src/utils/emitter";
import { createVirtualClock } from "../../fakes/virtualClock";

const HEARTBEAT_TEXT = '{"version":2,"type":"heartbeat"}';

const createConnectedLink = async () => {
  const events = createEmitter();
  const clock = createVirtualClock();
  const resolveCall = async () => {};
  const transport = {
    onEvent: events.subscribe,
    startAdvertising: resolveCall,
    stopSearch: resolveCall,
    acceptConnection: resolveCall,
    sendText: resolveCall,
    rejectConnection: jest.fn(resolveCall),
  };
  const link = createPeerLink({ transport, clock });
  await link.advertise("Alex");
  link.accept("guest");
  events.emit({ type: "connected", peerId: "guest" });
  return { link, transport, clock, emitEvent: events.emit };
};

test("rejects a third phone's invitation", async () => {
  const { link, transport } = await createConnectedLink();

  link.accept("third");

  expect(transport.rejectConnection).toHaveBeenCalledWith("third");
});

test("ignores a third phone's events", async () => {
  const { link, emitEvent } = await createConnectedLink();
  const listener = jest.fn();
  link.onMessage(listener);
  link.onDisconnect(listener);

  emitEvent({ type: "text", peerId: "third", text: HEARTBEAT_TEXT });
  emitEvent({ type: "disconnected", peerId: "third" });

  expect(listener).not.toHaveBeenCalled();
});

test("reports the peer lost 15 s after its last valid message", async () => {
  const { link, clock, emitEvent } = await createConnectedLink();
  const lossTimesMs = [];
  link.onDisconnect(() => lossTimesMs.push(clock.getMonotonicMs()));

  await clock.advanceTime(10_000);
  emitEvent({ type: "text", peerId: "guest", text: HEARTBEAT_TEXT });
  await clock.advanceTime(10_000);
  emitEvent({ type: "text", peerId: "guest", text: "{" });
  await clock.advanceTime(30_000);

  expect(lossTimesMs).toEqual([25_000]);
});
