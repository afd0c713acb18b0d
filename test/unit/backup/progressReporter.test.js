import { createProgressReporter } from "../../../src/utils/progressReporter";
import { createVirtualClock } from "../../fakes/virtualClock";

const createReporter = () => {
  const clock = createVirtualClock();
  const controller = new AbortController();
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({ clock, signal: controller.signal, onProgress });
  return { clock, controller, onProgress, reportProgress };
};

test("progress is reported at most every 100 ms", async () => {
  const { clock, onProgress, reportProgress } = createReporter();

  await reportProgress(0.1);
  await clock.advanceTime(100);
  await clock.waitForResult(reportProgress(0.2));
  await reportProgress(0.3);

  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

test("completion is reported without waiting for the interval", async () => {
  const { clock, onProgress, reportProgress } = createReporter();

  await clock.waitForResult(reportProgress(1));

  expect(onProgress.mock.calls).toEqual([[1]]);
});

test("the first report after an abort rejects", async () => {
  const { controller, reportProgress } = createReporter();

  controller.abort();

  await expect(reportProgress(0.1)).rejects.toMatchObject({ code: "cancelled" });
});
