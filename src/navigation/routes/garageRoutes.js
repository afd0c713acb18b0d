import { DriverEditorScreen } from "../../screens/driver/DriverEditorScreen";
import { VehicleEditorScreen } from "../../screens/garage/VehicleEditorScreen";

export const GARAGE_ROUTES = [
  { name: "DriverEditor", component: DriverEditorScreen },
  { name: "VehicleEditor", component: VehicleEditorScreen },
];
