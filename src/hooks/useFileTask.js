import { useEffect, useId, useRef, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { createProgressReporter } from "../utils/progressReporter";
import { useGuardedMutation } from "./useGuardedMutation";

/**
 * Runs runTask({ services, input, reportProgress }) on startTask(input), with the screen awake.
 * cancelTask and unmounting both cancel it; a cancelled task has no `error`.
 */
export const useFileTask = (runTask) => {
  const services = useServices();
  const keepAwakeTag = useId();
  const abortControllerRef = useRef(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useGuardedMutation({
    mutationFn: async (input) => {
      abortControllerRef.current = new AbortController();
      const reportProgress = createProgressReporter({
        clock: services.clock,
        signal: abortControllerRef.current.signal,
        onProgress: setFraction,
      });
      const releaseScreen = services.feedback.keepScreenAwake(keepAwakeTag);
      try {
        return await runTask({ services, input, reportProgress });
      } finally {
        releaseScreen();
      }
    },
    onMutate: () => setFraction(0),
  });

  return {
    isRunning: mutation.isPending,
    isSuccess: mutation.isSuccess,
    fraction,
    result: mutation.data,
    error: mutation.error?.code === "cancelled" ? null : mutation.error,
    startTask: mutation.mutate,
    cancelTask: () => abortControllerRef.current?.abort(),
    resetTask: mutation.reset,
  };
};

/** A file task whose resulting output file then opens in the share sheet. */
export const useSharedFileTask = (createFile, { onShared } = {}) => {
  const creation = useFileTask(createFile);
  const sharing = useFileTask(({ input: file }) => file.share());

  const startTask = (input) => {
    sharing.resetTask();
    creation.startTask(input, {
      onSuccess: (file) => sharing.startTask(file, { onSuccess: onShared }),
    });
  };

  return {
    isCreating: creation.isRunning,
    isSharing: sharing.isRunning,
    isSuccess: sharing.isSuccess,
    fraction: creation.fraction,
    error: creation.error ?? sharing.error,
    startTask,
    cancelTask: creation.cancelTask,
  };
};

/** Opens the file picker, and calls onPicked(file) unless it is cancelled. */
export const useFilePicker = (onPicked) => {
  const pickerTask = useFileTask(({ services }) => services.files.pickFile());

  return {
    isPickerOpen: pickerTask.isRunning,
    error: pickerTask.error,
    pickFile: () =>
      pickerTask.startTask(undefined, { onSuccess: (file) => file && onPicked(file) }),
    resetPicker: pickerTask.resetTask,
  };
};
