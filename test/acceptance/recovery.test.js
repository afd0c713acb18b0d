import { cacheEntitlement } from "../../src/store/entitlementSlice";
import { findText, openTab, pressButton, renderApp, runTask } from "./renderApp";

/** An unknown plan id makes the Driver tab throw. */
const causeRenderError = async () => {
  const { services } = await renderApp();
  jest.spyOn(console, "error").mockImplementation(() => {});
  await openTab("Driver");
  await runTask(async () => services.store.dispatch(cacheEntitlement({ plan: "unknown" })));
  await findText("Something went wrong");
  return services;
};

afterEach(() => console.error.mockRestore());

test("a render error is reported", async () => {
  const { crashReporter } = await causeRenderError();

  expect(crashReporter.errors).toEqual([expect.any(TypeError)]);
});

test("the recovery screen returns to the Race tab", async () => {
  const { entitlementService } = await causeRenderError();
  await runTask(() => entitlementService.purchasePlan("annual"));

  await pressButton("Back to Slipline");

  expect(await findText("Drag")).toBeOnTheScreen();
});
