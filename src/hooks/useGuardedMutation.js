import { replaceEqualDeep, useMutation } from "@tanstack/react-query";
import { useCallback, useEffect, useRef } from "react";

const isDeepEqual = (first, second) => replaceEqualDeep(first, second) === first;

/**
 * useMutation for everything that a racer submits. A call that repeats the input of the pending
 * call joins it, because the second tap of a double tap can arrive before the button renders as busy.
 */
export const useGuardedMutation = (options) => {
  const mutation = useMutation(options);
  const { isPending, mutateAsync: startMutation } = mutation;
  const pendingCallRef = useRef(null);

  // Cleared after the render, so that the guard holds until the screen shows the result.
  useEffect(() => {
    if (!isPending) pendingCallRef.current = null;
  });

  const mutateAsync = useCallback(
    (input, callbacks) => {
      if (pendingCallRef.current === null || !isDeepEqual(pendingCallRef.current.input, input))
        pendingCallRef.current = { input, promise: startMutation(input, callbacks) };
      return pendingCallRef.current.promise;
    },
    [startMutation],
  );

  // As with useMutation's own mutate, an error goes only to `error` and the callbacks.
  const mutate = useCallback(
    (input, callbacks) => {
      mutateAsync(input, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  return { ...mutation, mutate, mutateAsync };
};
