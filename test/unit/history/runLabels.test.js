import { listRunLabels } from "../../../src/services/comparison/runLabels";

const buildRun = ({
  vehicleName = "Blue Nova",
  driverName = "Alex",
  track = null,
  ...setup
} = {}) => ({
  vehicleId: vehicleName,
  vehicle: { name: vehicleName },
  driverId: driverName,
  driver: { name: driverName },
  track,
  setup: { pinion: 23, spur: 84, ...setup },
});

const listLabels = (...runOptions) => listRunLabels(runOptions.map(buildRun));

test("runs that differ in nothing have no label", () => {
  expect(listLabels({}, {})).toEqual(["", ""]);
});

test("every run states its value of the setting that differs", () => {
  expect(listLabels({}, { pinion: 24 }, {})).toEqual(["Pinion 23T", "Pinion 24T", "Pinion 23T"]);
});

test("settings and drivers are compared only within a vehicle", () => {
  expect(listLabels({}, { vehicleName: "Hornet", driverName: "Jo", pinion: 30 })).toEqual([
    "Blue Nova",
    "Hornet",
  ]);
});

test("different drivers and tracks are named", () => {
  const labels = listLabels(
    { track: { id: 1, name: "Mill Road" } },
    { driverName: "Riley", track: { id: 2, name: "Airfield" } },
  );

  expect(labels).toEqual(["Alex, Mill Road", "Riley, Airfield"]);
});

test("a label counts the differences after its first two", () => {
  const [label] = listLabels({}, { pinion: 24, spur: 86, driverName: "Riley" });

  expect(label).toBe("Pinion 23T, Spur 84T and 1 more");
});

test("an unknown setup is not presented as a difference in settings", () => {
  expect(listLabels({}, { isUnknown: true, pinion: null })).toEqual(["", "Setup unknown"]);
});
