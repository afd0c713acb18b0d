import { ComparePickerScreen } from "../../screens/history/ComparePickerScreen";
import { CompareScreen } from "../../screens/history/CompareScreen";

export const HISTORY_ROUTES = [
  { name: "Compare", component: CompareScreen },
  { name: "ComparePicker", component: ComparePickerScreen },
];
