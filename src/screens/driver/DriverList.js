import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { Notice } from "../../components/Notice";
import { formatPassCount, formatSeconds, joinDetails } from "../../utils/formatting";
import { DriverRow } from "./DriverRow";

const describeTotals = ({ passCount, bestReactionMs }) =>
  joinDetails(
    formatPassCount(passCount),
    bestReactionMs !== null && `best light ${formatSeconds(bestReactionMs)}`,
  );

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
        <DriverRow
          key={driver.id}
          driver={driver}
          subtitle={describeTotals(driver)}
          onPress={() => onOpen(driver.id)}
        />
      ))}
    </ListCard>
  );
};
