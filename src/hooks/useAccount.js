import { useSelector } from "react-redux";
import { selectAccount } from "../store/accountSlice";

/** Returns { status, email }, where status is "signedOut", "signedIn" or "expired". */
export const useAccount = () => useSelector(selectAccount);
