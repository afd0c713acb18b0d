import { startTransition, useEffect, useState } from "react";

/** Renders its children after the first frame, so that the content above them appears sooner. */
export const DeferredContent = ({ children }) => {
  const [isRendered, setIsRendered] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsRendered(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isRendered ? children : null;
};
