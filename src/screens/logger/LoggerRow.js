import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { Spinner } from "../../components/Spinner";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../constants/theme";

const describeSignal = (rssi) => {
  if (rssi >= -65) return { name: "signal-cellular-3", color: "green" };
  return rssi >= -80
    ? { name: "signal-cellular-2", color: "green" }
    : { name: "signal-cellular-1", color: "orange" };
};

const LoggerAction = ({ logger, isConnected, isConnecting, onConnect }) => {
  if (isConnected) return <Pill label="Connected" color="green" />;
  if (isConnecting) return <Spinner />;
  return (
    logger.hasMemory && (
      <TextButton label="Connect" aria-label={`Connect ${logger.name}`} onPress={onConnect} />
    )
  );
};

export const LoggerRow = (props) => {
  const { logger, isConnected } = props;
  return (
    <ListRow
      leading={
        <IconTile
          icon={isConnected ? "bluetooth-connect" : "bluetooth"}
          color={isConnected ? "blue" : "secondaryText"}
        />
      }
      title={logger.model}
      trailing={<LoggerAction {...props} />}
    >
      <Row gap={SPACING.xs} style={{ flexWrap: "wrap" }}>
        <AppText variant="detail" color="secondaryText">
          …{logger.name.slice(-4)} ·
        </AppText>
        {!isConnected && <Icon {...describeSignal(logger.rssi)} size={16} />}
        <AppText variant="detail" color="secondaryText">
          {isConnected ? `v${logger.firmware}` : `−${Math.abs(logger.rssi)} dBm`}
        </AppText>
      </Row>
      {!logger.hasMemory && (
        <AppText variant="detail" color="orange">
          Not supported: it has no memory to keep a pass out of range.
        </AppText>
      )}
    </ListRow>
  );
};
