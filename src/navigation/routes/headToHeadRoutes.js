import { HeadToHeadScreen } from "../../screens/headToHead/HeadToHeadScreen";

export const HEAD_TO_HEAD_ROUTES = [
  { name: "HeadToHead", component: HeadToHeadScreen, options: { gestureEnabled: false } },
];
