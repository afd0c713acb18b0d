import { useNavigation } from "@react-navigation/native";
import { LOGGER_STATUSES } from "../../../constants/loggerStatuses";
import { ROUTES } from "../../../constants/routes";
import { useLinking } from "../../../hooks/useLinking";
import { useLoggerState } from "../../../hooks/useLogger";
import { describeWriteRemedy } from "../../../utils/storageErrors";
import { Button } from "../../Button";
import { Notice } from "../../Notice";
import { UnlockCard } from "./UnlockCard";

/** The cause and remedy of a logger status other than "connected". */
export const LoggerProblem = ({ status }) => {
  const navigation = useNavigation();
  const { openSettings } = useLinking();
  const connectionError = useLoggerState((loggerState) => loggerState.connectionError);
  const { icon, title, remedy } = LOGGER_STATUSES[status];

  const handleOpenSetup = () => navigation.navigate(ROUTES.loggerSetup, { isFromPreflight: true });

  if (status === "locked") return <UnlockCard />;
  return (
    <Notice
      icon={icon}
      color="orange"
      title={title}
      message={status === "phoneError" ? describeWriteRemedy(connectionError) : remedy}
    >
      {status === "bluetoothDenied" && (
        <Button label="Open Settings" variant="secondary" onPress={openSettings} />
      )}
      {["notPaired", "disconnected", "needsSetup"].includes(status) && (
        <Button label="Logger Setup" variant="secondary" onPress={handleOpenSetup} />
      )}
    </Notice>
  );
};
