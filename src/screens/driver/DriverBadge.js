import { FittedNumber } from "../../components/FittedNumber";
import { IconTile } from "../../components/IconTile";

/** The driver's racing number, or a helmet when there is none. */
export const DriverBadge = ({ driver, size = 44 }) => {
  const color = driver.isActive ? "blue" : "purple";
  return (
    <IconTile icon="racing-helmet" color={color} size={size}>
      {driver.racingNumber ? (
        <FittedNumber
          value={driver.racingNumber}
          size={size * 0.42}
          color={color}
          style={{ marginHorizontal: size * 0.06 }}
        />
      ) : null}
    </IconTile>
  );
};
