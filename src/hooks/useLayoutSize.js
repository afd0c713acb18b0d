import { useState } from "react";

/** Returns a view's measured size, and the handler for its onLayout. */
export const useLayoutSize = (initialSize = { width: 0, height: 0 }) => {
  const [size, setSize] = useState(initialSize);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A hidden screen measures zero; keeping its last size avoids a flash when it returns.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  return { ...size, handleLayout };
};
