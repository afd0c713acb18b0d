import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import {
  formatDriverName,
  formatPassCount,
  formatSeconds,
  joinDetails,
} from "../../utils/formatting";
import { DriverBadge } from "./DriverBadge";

const DriverRow = ({ driver, onPress }) => {
  const { passCount, bestReactionMs } = driver;
  const subtitle = joinDetails(
    formatPassCount(passCount),
    bestReactionMs !== null && `best light ${formatSeconds(bestReactionMs)}`,
  );
  return (
    <ListRow
      aria-label={`${formatDriverName(driver)}${driver.isActive ? ", active" : ""}. ${subtitle}`}
      leading={<DriverBadge driver={driver} />}
      title={driver.name}
      subtitle={subtitle}
      trailing={driver.isActive && <Pill label="Active" color="green" />}
      hasChevron={!driver.isActive}
      onPress={onPress}
    />
  );
};

export const DriverList = ({ drivers, onAdd, onOpen }) => {
  if (drivers.length === 0) {
    return (
      <Notice
        icon="racing-helmet"
        title="No drivers yet"
        message="Add yourself to put your name on your timeslips and track your reaction times."
      >
        <Button label="Add driver" icon="plus" onPress={onAdd} />
      </Notice>
    );
  }

  return (
    <ListCard>
      {drivers.map((driver) => (
        <DriverRow key={driver.id} driver={driver} onPress={() => onOpen(driver.id)} />
      ))}
    </ListCard>
  );
};
