import { SETUP_FIELDS } from "../../../src/constants/setupFields";
import { createSettingSchema } from "../../../src/services/setups/settingSchema";
import {
  getSteppedText,
  listDraftChanges,
  parseFieldText,
} from "../../../src/services/setups/tuneDraft";

const defineField = (unit, step) => ({
  key: "number::test",
  type: "number",
  label: "Test",
  groupKey: "other",
  unit,
  step,
});
const [PINION] = SETUP_FIELDS;

describe("a typed number", () => {
  test.each([
    ["32", "%", 2, 32],
    [" 32 % ", "%", 2, 32],
    ["３２％", "%", 2, 32],
    ["4,5", "turns", 0.25, 4.5],
    ["4 1/2 turns", "turns", 0.25, 4.5],
    ["4½", "turns", 0.25, 4.5],
    ["1/8 Turn", "turns", 0.25, 0.125],
    [".9 sec", "s", 0.05, 0.9],
    ["1,250", "s", 0.05, 1.25],
    ["12,500 RPM", "rpm", 500, 12_500],
    ["−1.5°", "°", 0.5, -1.5],
    ["-0", null, 1, 0],
    ["140F", "°F", 5, 140],
    ["", "%", 2, null],
  ])("%j with unit=%s and step=%d is %s", (text, unit, step, value) => {
    expect(parseFieldText(defineField(unit, step), text)).toEqual({ value, error: null });
  });

  test.each(["high", "3 4", "1.2.3", "1/0", "3 cm", "1e3", "-", "."])(
    "%j is rejected, with the unit named",
    (text) => {
      expect(parseFieldText(defineField("mm", 0.5), text).error).toBe(
        "Enter a number in mm, like 4 or 4.5.",
      );
    },
  );

  test("is rejected above the maximum", () => {
    expect(parseFieldText(defineField(null, 1), "1000000").error).toBe("That number is too large.");
  });
});

describe("a step", () => {
  test.each([
    ["has no floating-point error", defineField("s", 0.1), 0.2, 1, "0.3"],
    ["keeps a value that is between steps", defineField("%", 2), 32.5, 1, "34.5"],
    ["stops at zero", defineField("%", 2), 0, -1, null],
    ["continues below zero", defineField("°", 0.5), -1, -1, "−1.5"],
    ["stops at a gear's minimum", PINION, 5, -1, null],
    ["needs a value", PINION, null, 1, null],
  ])("%s", (_, field, value, direction, expectedText) => {
    expect(getSteppedText(field, value, direction)).toBe(expectedText);
  });
});

test("a value that was edited back to the saved one is no change", () => {
  expect(listDraftChanges({ pinion: "23T" }, { pinion: 23 })).toEqual([]);
});

test("invalid text in an empty field is a change, so that closing the sheet asks first", () => {
  expect(listDraftChanges({ pinion: "big" }, {})).toMatchObject([
    { error: "Enter the teeth, like 23 or 23T." },
  ]);
});

describe("a setting that is hidden after it was edited", () => {
  const setup = { settings: [{ ...defineField("%", 2), isHidden: true }] };

  test("keeps its typed value", () => {
    expect(listDraftChanges({ "number::test": "34" }, setup)).toMatchObject([{ value: 34 }]);
  });

  test("does not block the save with invalid text", () => {
    expect(listDraftChanges({ "number::test": "high" }, setup)).toEqual([]);
  });
});

describe("a setting's definition", () => {
  const validate = (values) =>
    createSettingSchema(SETUP_FIELDS).validateSync({
      label: "Droop",
      type: "number",
      groupKey: "chassis",
      unit: " mm ",
      step: "0,5 mm",
      ...values,
    });

  test("is parsed as racers type it", () => {
    expect(validate()).toMatchObject({ unit: "mm", step: 0.5 });
  });

  test("of a text has no unit or step", () => {
    expect(validate({ type: "text", step: "none" })).toMatchObject({ unit: null, step: null });
  });

  test.each([
    [{ label: " PINION " }, "already has a setting with that name"],
    [{ label: " " }, "Enter a name."],
    [{ step: "0" }, "Use a step above 0."],
    [{ step: "" }, "Enter a step"],
  ])("with %j is rejected", (values, expectedMessage) => {
    expect(() => validate(values)).toThrow(expectedMessage);
  });
});
