import { expect } from "@playwright/test";
import { test as appTest } from "../../test/e2e/appPage";

const NAMES = { driverName: "Alex", vehicleName: "Blue Nova" };
const LONGEST_NAMES = {
  driverName: "Maximiliana Featherstonehaugh-Wolverston",
  vehicleName: "Midnight Widowmaker Outlaw Pro Mod Mk II",
};
const LARGEST_TEXT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 450;

/** Scrolls the topmost overflowing view by most of its height, and returns whether it moved. */
const scrollPage = () => {
  const views = document.elementsFromPoint(innerWidth / 2, innerHeight * 0.55);
  const scroller = views.find(
    (view) => view.contains(views[0]) && getComputedStyle(view).overflowY === "auto",
  );
  if (!scroller || scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop < 24) {
    scroller?.scrollTo({ y: 0, top: 0, animated: false });
    return false;
  }
  scroller.scrollTop += scroller.clientHeight - 110;
  return true;
};

/** Adds `names`, and capture(name), which writes screenshots/<project>/<name>.png. */
export const test = appTest.extend({
  names: async ({ app: _ }, provideFixture, { project }) =>
    provideFixture(project.name === "small" ? LONGEST_NAMES : NAMES),

  capture: async ({ app: _, page }, provideFixture, { project }) => {
    if (project.name === "small") {
      await page.evaluate(
        (textScale) =>
          globalThis.slipline.services.store.dispatch({
            type: "preferences/updatePreferences",
            payload: { textScale },
          }),
        LARGEST_TEXT_SCALE,
      );
    }

    /** Content that scrolls continues in <name>-2.png and so on, up to maxPageCount. */
    await provideFixture(async (name, { maxPageCount = 4 } = {}) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (let pageNumber = 1; pageNumber <= maxPageCount; pageNumber += 1) {
        await page.screenshot({
          path: `screenshots/${project.name}/${name}${pageNumber > 1 ? `-${pageNumber}` : ""}.png`,
          style: '[aria-label="Scenarios"] { visibility: hidden; }',
        });
        if (pageNumber === maxPageCount || !(await page.evaluate(scrollPage))) break;
      }
    });
  },
});

/** Scrolls History down from its top until `row` exists: the list renders only rows near the view. */
export const scrollToRow = async (page, row) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -100_000);
  await expect(async () => {
    if (!(await row.isVisible())) await page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
};

export const loadDemoSeason = (app) =>
  app.runScenario(
    `Load demo season${test.info().project.name === "small" ? " with long names" : ""}`,
  );
