import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";

/** Chooses between "map" and "trace": the map when its tiles can load, unless the racer switches. */
export const useRouteMap = () => {
  const { isSupported, checkConnectivity, RouteMapView } = useServices().routeMap;
  const showToast = useToast();
  const connectivity = useQuery({
    queryKey: ["mapConnectivity"],
    queryFn: checkConnectivity,
    enabled: isSupported,
    gcTime: 0,
  });
  const [requestedView, setRequestedView] = useState("map");

  const selectView = async (view) => {
    setRequestedView(view);
    if (view === "map" && !(await connectivity.refetch()).data) {
      showToast({ tone: "info", text: "The map needs a signal. The trace works without one." });
    }
  };

  return {
    isSupported,
    RouteMapView,
    view: connectivity.data ? requestedView : "trace",
    selectView,
    handleTilesFailed: useCallback(() => setRequestedView("trace"), []),
  };
};
