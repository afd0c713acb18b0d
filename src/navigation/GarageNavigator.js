import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { GarageScreen } from "../screens/garage/GarageScreen";
import { VehicleScreen } from "../screens/garage/VehicleScreen";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator();

export const GarageNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="VehicleList" component={GarageScreen} />
    <Stack.Screen name="Vehicle" component={VehicleScreen} />
  </Stack.Navigator>
);
