import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { OptionsModal } from "../../components/OptionsModal";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { formatDriverName } from "../../utils/formatting";

const ChoiceRow = ({ label, icon, addLabel, editorRouteName, choice, formatName }) => {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { records, record } = choice;

  const handleAdd = () => {
    setIsChoosing(false);
    choice.selectNextAddedRecord(record?.id);
    navigation.navigate(editorRouteName);
  };

  return (
    <>
      <SettingsRow
        icon={icon}
        color="blue"
        label={label}
        value={record ? formatName(record) : addLabel}
        onPress={record ? () => setIsChoosing(true) : handleAdd}
      />
      <OptionsModal
        isVisible={isChoosing}
        title={label}
        options={records.map((option) => ({ value: option.id, label: formatName(option) }))}
        value={record?.id}
        footer={<Button label={addLabel} icon="plus" variant="secondary" onPress={handleAdd} />}
        onChange={choice.selectRecord}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export const ImportEntryCard = ({ isLoaded, driverChoice, vehicleChoice }) =>
  isLoaded && (
    <ListCard>
      <ChoiceRow
        label="Driver"
        icon="racing-helmet"
        addLabel="Add driver"
        editorRouteName={ROUTES.driverEditor}
        choice={driverChoice}
        formatName={formatDriverName}
      />
      <ChoiceRow
        label="Vehicle"
        icon="car-sports"
        addLabel="Add vehicle"
        editorRouteName={ROUTES.vehicleEditor}
        choice={vehicleChoice}
        formatName={(vehicle) => vehicle.name}
      />
    </ListCard>
  );
