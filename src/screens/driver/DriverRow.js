import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { RacerBadge } from "../../components/RacerBadge";
import { formatDriverName } from "../../utils/formatting";
import { RacerName } from "./RacerName";

/** A driver's number, name and Active mark. With `onPress` it is a button. */
export const DriverRow = ({ driver, subtitle, isLarge = false, onPress }) => (
  <ListRow
    accessible
    aria-label={`${formatDriverName(driver)}${driver.isActive ? ", active" : ""}. ${subtitle}`}
    leading={
      <RacerBadge
        racingNumber={driver.racingNumber}
        color={driver.isActive ? "blue" : "purple"}
        size={isLarge ? 56 : 44}
      />
    }
    title={<RacerName name={driver.name} variant={isLarge ? "section" : "label"} />}
    subtitle={subtitle}
    trailing={driver.isActive && <Pill label="Active" color="green" />}
    hasChevron={Boolean(onPress) && !driver.isActive}
    onPress={onPress}
  />
);
