/** A map that draws nothing. By default the phone has no signal, so the app shows its own trace. */
export const createFakeRouteMap = ({ isOnline = false } = {}) => ({
  isSupported: true,
  checkConnectivity: async () => isOnline,
  RouteMapView: () => null,
});
