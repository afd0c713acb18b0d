import { expect, test as baseTest } from "@playwright/test";
import { DOUBLE_TAP } from "../../src/constants/theme";

/**
 * Runs in the page. Covers the position of each click for the double-tap interval, so that
 * Playwright waits before it clicks there again. The app would ignore such a click as a second tap.
 */
const coverClickPositions = ({ intervalMs, radius }) =>
  addEventListener(
    "click",
    ({ pageX, pageY }) => {
      const cover = document.body.appendChild(document.createElement("div"));
      cover.style = `position: fixed; z-index: 99999; left: ${pageX - radius}px; top: ${pageY - radius}px; padding: ${radius}px`;
      setTimeout(() => cover.remove(), intervalMs);
    },
    { capture: true },
  );

/** Drives the dev entry as a racer would. Screens under the current one stay in the DOM, hidden. */
export const createAppPage = (page) => {
  const findButton = (name) => page.getByRole("button", { name, exact: true });
  const pressButton = (name) => findButton(name).last().click();
  const findText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();

  return {
    findButton,
    pressButton,
    findText,
    /** Loads the app and closes the tutorial of a first launch. */
    openApp: async () => {
      await page.goto("/");
      await page.evaluate(coverClickPositions, DOUBLE_TAP);
      const finishLaterButton = findButton("Finish later");
      await finishLaterButton.or(findButton("Drag")).waitFor();
      if (await finishLaterButton.isVisible()) await finishLaterButton.click();
    },
    waitForText: (text) => findText(text).waitFor(),
    openTab: (name) => page.getByRole("tab", { name }).click(),
    chooseOption: (name) => page.getByRole("radio", { name, exact: true }).click(),
    toggleSwitch: (name) => page.getByRole("switch", { name }).first().click(),
    fillField: (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text),
    /** Resolves to the path of the file that the button downloads. */
    downloadFile: async (buttonName) => {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        pressButton(buttonName),
      ]);
      return download.path();
    },
    /** `file` is a path or { name, mimeType, buffer }. */
    chooseFile: async (buttonName, file) => {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        pressButton(buttonName),
      ]);
      await chooser.setFiles(file);
    },
    setClockSpeed: (speed) =>
      page.evaluate((value) => globalThis.slipline.clock.setSpeed(value), speed),
    runScenario: async (label) => {
      await pressButton("Scenarios");
      await pressButton(label);
      await findButton("Scenarios")
        .filter({ hasText: `${label} ✓` })
        .waitFor();
    },
  };
};

/** Adds the `app` fixture, which fails the test on any console error or warning. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on(
      "console",
      (message) => ["error", "warning"].includes(message.type()) && problems.push(message.text()),
    );

    const app = createAppPage(page);
    await app.openApp();
    await provideFixture(app);

    expect(problems).toEqual([]);
  },
});
