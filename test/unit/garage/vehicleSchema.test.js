import { VEHICLE_SCHEMA } from "../../../src/services/setups/vehicleSchema";

const parseField = (key, text) =>
  VEHICLE_SCHEMA.validateSync({ name: "Blue Nova", [key]: text })[key];

describe("tooth count", () => {
  test.each(["23", " 23 ", "23T", "23 t", "23-tooth", "23 teeth", "23,0", "23.", "２３"])(
    "parses %j as 23",
    (text) => {
      expect(parseField("pinion", text)).toBe(23);
    },
  );

  test.each([
    ["2 3", "Enter the teeth, like 23 or 23T."],
    ["23/84", "Enter the teeth, like 23 or 23T."],
    ["-23", "Enter the teeth, like 23 or 23T."],
    ["2e1", "Enter the teeth, like 23 or 23T."],
    ["48P", "Enter the teeth, like 23 or 23T."],
    ["23,5", "Use a whole number of teeth."],
    ["0", "Use 5 to 200 teeth."],
    ["201", "Use 5 to 200 teeth."],
  ])("rejects %j", (text, expectedMessage) => {
    expect(() => parseField("pinion", text)).toThrow(expectedMessage);
  });
});

describe("weight", () => {
  test.each([
    ["2140", 2140],
    ["2,140", 2140],
    ["2.140", 2140],
    ["2 140 g", 2140],
    ["2\u202F140\u00A0g", 2140],
    ["2’140", 2140],
    ["2140 Grams", 2140],
    ["2140,4", 2140],
    ["2,140.6 g", 2141],
    ["2.140,6", 2141],
    ["950.125", 950],
    ["2.14 kg", 2140],
    ["2,14KG", 2140],
    ["2,140 kg", 2140],
    [".85 kg", 850],
    ["4.5 lbs", 2041],
    ["75 oz", 2126],
    ["4 lb 11 oz", 2126],
  ])("parses %j as %i g", (text, expectedGrams) => {
    expect(parseField("weightGrams", text)).toBe(expectedGrams);
  });

  test.each(["2.14", "2,14", "5", "75"])("requires a unit for the ambiguous %j", (text) => {
    expect(() => parseField("weightGrams", text)).toThrow("add kg, lb or oz");
  });

  test.each(["heavy", "-2140", "21 40", "2,140,000", "2 kg 140", "2140 st"])(
    "rejects %j",
    (text) => {
      expect(() => parseField("weightGrams", text)).toThrow("Enter a weight, like");
    },
  );

  test("rejects a weight above the maximum", () => {
    expect(() => parseField("weightGrams", "2140 kg")).toThrow("That is over 50 kg.");
  });
});

test.each(["class", "pinion", "weightGrams", "notes"])("a blank %s becomes null", (key) => {
  expect(parseField(key, "  ")).toBeNull();
});

test("a blank name is rejected", () => {
  expect(() => parseField("name", "  ")).toThrow("Enter a name.");
});
