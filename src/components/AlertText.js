import { useScreenReaderAnnouncement } from "../hooks/useScreenReaderAnnouncement";
import { AppText } from "./AppText";

/** A problem that a screen reader also announces. `children` is one string. */
export const AlertText = (props) => {
  useScreenReaderAnnouncement(props.children);
  return <AppText role="alert" variant="detail" color="red" {...props} />;
};
