import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ROUTES } from "../constants/routes";
import { GarageScreen } from "../screens/garage/GarageScreen";
import { VehicleScreen } from "../screens/garage/VehicleScreen";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator();

export const GarageNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name={ROUTES.vehicleList} component={GarageScreen} />
    <Stack.Screen name={ROUTES.vehicle} component={VehicleScreen} />
  </Stack.Navigator>
);
