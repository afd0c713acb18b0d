import { Notice } from "../../components/Notice";
import { Spinner } from "../../components/Spinner";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";

/** A Notice that a screen reader announces. `isBusy` shows that the search continues. */
export const LobbyStatus = ({ isBusy = false, children, ...noticeProps }) => {
  useScreenReaderAnnouncement(noticeProps.title);
  return (
    <Notice {...noticeProps}>
      {isBusy && <Spinner />}
      {children}
    </Notice>
  );
};
