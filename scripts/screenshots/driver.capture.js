import { loadDemoSeason, test } from "./captureTest";

test("a season's drivers", async ({ app, page, capture }) => {
  const driverRows = page.getByRole("button", { name: /best light/ });

  await loadDemoSeason(app);
  await app.openTab("Driver");
  await app.waitForText("Active");
  await capture("driver-tab");
  await driverRows.first().click();
  await app.waitForText("Best light");
  await capture("driver-profile");
  await app.chooseOption("Pro");
  await page.getByRole("img", { name: /reactions/ }).click();
  await capture("driver-profile-start-selected", { maxPageCount: 1 });
  await app.pressButton(/MW-888/);
  await app.waitForText("Your pass");
  await capture("driver-last-race", { maxPageCount: 3 });
  await app.pressButton("Back");
  await app.pressButton("Edit driver");
  await capture("driver-editor-active");
  await app.pressButton("Back");
  await app.pressButton("Back");

  await driverRows.last().click();
  await app.chooseOption("Instant");
  await capture("driver-profile-no-trend");
  await app.pressButton("Edit driver");
  await app.fillField("Racing number", "MW-888");
  await app.pressButton("Save driver");
  await page.getByLabel(/#MW-888\. .* race days/).waitFor();
  await capture("driver-profile-long-number", { maxPageCount: 1 });
  await app.pressButton("Edit driver");
  await app.fillField("Name", "An unsaved name");
  await app.pressButton("Delete driver");
  await capture("driver-delete", { maxPageCount: 1 });
  await app.pressButton("Delete driver");
  await app.findButton("Add driver").waitFor();
  await capture("driver-tab-after-deletion", { maxPageCount: 1 });
});
