import { Notice } from "../../components/Notice";
import { STORE_ERROR_TEXTS } from "./subscriptionTexts";

export const StoreErrorNotice = ({ error, children }) => (
  <Notice {...(STORE_ERROR_TEXTS[error.code] ?? STORE_ERROR_TEXTS.storeUnreachable)}>
    {children}
  </Notice>
);
