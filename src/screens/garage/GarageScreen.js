import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useVehicles } from "../../hooks/useVehicles";

export const GarageScreen = ({ navigation }) => (
  <Screen title="Garage" hasFloatingBar>
    <QueryState query={useVehicles()}>
      {(vehicles) => (
        <ListCard>
          {vehicles.map(({ id, name }) => (
            <ListRow key={id} title={name} />
          ))}
        </ListCard>
      )}
    </QueryState>
    <Button label="Add vehicle" onPress={() => navigation.navigate("VehicleEditor")} />
  </Screen>
);
