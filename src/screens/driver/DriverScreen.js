import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useDrivers } from "../../hooks/useDrivers";

export const DriverScreen = ({ navigation }) => (
  <Screen title="Driver" hasFloatingBar>
    <QueryState query={useDrivers()}>
      {(drivers) => (
        <ListCard>
          {drivers.map(({ id, name }) => (
            <ListRow key={id} title={name} />
          ))}
        </ListCard>
      )}
    </QueryState>
    <Button label="Add driver" onPress={() => navigation.navigate("DriverEditor")} />
  </Screen>
);
