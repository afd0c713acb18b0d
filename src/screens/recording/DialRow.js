import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { useDial } from "../../hooks/useDial";
import { formatDial } from "../../services/dialIn/dialResult";

export const DialRow = ({ vehicleId }) => {
  const navigation = useNavigation();
  const { dialMs } = useDial(vehicleId);

  return (
    <ListCard>
      <SettingsRow
        icon="bullseye-arrow"
        color="blue"
        label="Dial-in"
        value={dialMs === null ? "No dial" : `${formatDial(dialMs)}\u00A0s`}
        onPress={() => navigation.navigate(ROUTES.dialIn, { vehicleId })}
      />
    </ListCard>
  );
};
