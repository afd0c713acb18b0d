import { DriverEditorScreen } from "../../screens/driver/DriverEditorScreen";
import { DriverProfileScreen } from "../../screens/driver/DriverProfileScreen";
import { VehicleEditorScreen } from "../../screens/garage/VehicleEditorScreen";

export const GARAGE_ROUTES = [
  { name: "DriverEditor", component: DriverEditorScreen },
  { name: "DriverProfile", component: DriverProfileScreen },
  { name: "VehicleEditor", component: VehicleEditorScreen },
];
