import { StyleSheet } from "react-native";
import { ListCard } from "../../components/ListCard";
import { SheetModal } from "../../components/SheetModal";
import { SwitchRow } from "../../components/SwitchRow";
import { usePreferences } from "../../hooks/usePreferences";

const SWITCHES = [
  {
    key: "isVoiceEnabled",
    label: "Voice",
    description: "Calls out each status and result, so you can watch the car.",
  },
  {
    key: "isHapticsEnabled",
    label: "Vibration",
    description: "Buzzes when a run is armed and when its result is in.",
  },
];

export const SoundModal = (props) => {
  const { setPreferences, ...preferences } = usePreferences();
  return (
    <SheetModal title="Sound and voice" {...props}>
      <ListCard style={styles.list}>
        {SWITCHES.map(({ key, label, description }) => (
          <SwitchRow
            key={key}
            label={label}
            description={description}
            value={preferences[key]}
            onChange={(value) => setPreferences({ [key]: value })}
          />
        ))}
      </ListCard>
    </SheetModal>
  );
};

const styles = StyleSheet.create({ list: { paddingHorizontal: 0 } });
