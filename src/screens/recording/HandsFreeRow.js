import { ListCard } from "../../components/ListCard";
import { SwitchRow } from "../../components/SwitchRow";
import { usePreferences } from "../../hooks/usePreferences";

export const HandsFreeRow = () => {
  const { isHandsFreeEnabled, setPreferences } = usePreferences();
  return (
    <ListCard>
      <SwitchRow
        label="Hands-free"
        description="Arms again after every pass"
        value={isHandsFreeEnabled}
        onChange={(value) => setPreferences({ isHandsFreeEnabled: value })}
      />
    </ListCard>
  );
};
