import { AccountScreen } from "../../screens/account/AccountScreen";
import { SignInCodeScreen } from "../../screens/account/SignInCodeScreen";

export const ACCOUNT_ROUTES = [
  { name: "Account", component: AccountScreen },
  { name: "SignInCode", component: SignInCodeScreen },
];
