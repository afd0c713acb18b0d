import { configureStore } from "@reduxjs/toolkit";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { systemClock } from "../../src/adapters/systemClock";
import { ServicesProvider } from "../../src/contexts/ServicesContext";
import { useDatabaseQuery } from "../../src/hooks/useDatabase";
import { waitForDelay } from "../../src/utils/async";
import { createEmitter } from "../../src/utils/emitter";
import { insertGarage, insertRun } from "../fixtures/records";
import { advanceTime, openTab, pressButton, pressControl, renderApp, runTask } from "./renderApp";

const READ_DURATION_MS = 50;

/** A read that never ends keeps every later query pending. */
const blockDatabase = (database) => database.read(() => new Promise(() => {}));

const QueryText = ({ name }) => {
  const { data, isPending } = useDatabaseQuery(["result"], (reader) => reader.result);
  return <Text>{`${name}: ${isPending ? "pending" : data}`}</Text>;
};

/** Renders "first", commits a change, and mounts "second" before the reload has ended. */
const renderDuringReload = async () => {
  jest.useFakeTimers();
  const commits = createEmitter();
  const reader = { result: "no result" };
  const services = {
    store: configureStore({ reducer: () => null }),
    database: {
      onCommit: commits.subscribe,
      read: (load) => waitForDelay(systemClock, READ_DURATION_MS).then(() => load(reader)),
    },
  };
  const buildTree = (names) => (
    <ServicesProvider services={services}>
      {names.map((name) => (
        <QueryText key={name} name={name} />
      ))}
    </ServicesProvider>
  );

  render(buildTree(["first"]));
  await advanceTime(2 * READ_DURATION_MS);
  reader.result = "Alex wins";
  await act(async () => commits.emit());
  screen.rerender(buildTree(["first", "second"]));
};

test("a component that mounts during a reload gets no data from before the commit", async () => {
  await renderDuringReload();
  expect(screen.getByText("second: pending")).toBeOnTheScreen();

  await advanceTime(2 * READ_DURATION_MS);

  expect(screen.getByText("second: Alex wins")).toBeOnTheScreen();
});

test("a mounted component does not return to pending during a reload", async () => {
  await renderDuringReload();

  expect(screen.getByText("first: no result")).toBeOnTheScreen();
});

test("a History filter chip does not say Deleted while its choices load", async () => {
  const { database } = (await renderApp()).services;
  await runTask(async () => insertRun(database, await insertGarage(database)));
  await openTab("History");
  await pressButton(/^(All d|D)rivers$/);
  await pressControl("radio", /^Alex/);
  await pressButton("Select");
  await runTask(() => database.write(() => {}));
  blockDatabase(database);

  await pressButton("Done");

  expect(screen.getByLabelText("Clear filter: Driver")).toBeOnTheScreen();
});

/** Opens a slip from the tab, commits, and goes back while no query can reload. */
const returnFromSlipAfterCommit = async (tabName, slipButtonName) => {
  const { database } = (await renderApp()).services;
  await runTask(async () => insertRun(database, await insertGarage(database)));
  await openTab(tabName);
  await pressButton(slipButtonName);
  await runTask(() => database.write(() => {}));
  blockDatabase(database);
  await pressButton("Back");
};

test("History keeps its rows through a commit on a slip", async () => {
  await returnFromSlipAfterCommit("History", /^Pass 1, /);

  expect(screen.getByLabelText(/^Pass 1, /)).toBeOnTheScreen();
});

test("the Race tab keeps its last-pass card through a commit on a slip", async () => {
  await returnFromSlipAfterCommit("Race", /Last pass/);

  expect(screen.getByText(/^Last pass/)).toBeOnTheScreen();
});
