/**
 * One event channel. `subscribe` returns the function that unsubscribes. A value that a listener
 * emits is delivered after the current one, so every listener receives the values in order.
 */
export const createEmitter = () => {
  const listeners = new Set();
  const pendingValues = [];
  let isDelivering = false;

  const emit = (value) => {
    pendingValues.push(value);
    if (isDelivering) return;

    isDelivering = true;
    try {
      while (pendingValues.length > 0) {
        const nextValue = pendingValues.shift();
        [...listeners].forEach((listener) => listener(nextValue));
      }
    } finally {
      isDelivering = false;
    }
  };

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit,
  };
};
