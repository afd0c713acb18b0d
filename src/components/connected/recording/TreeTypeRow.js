import { useState } from "react";
import { TREE_TYPES } from "../../../constants/runs";
import { usePreferences } from "../../../hooks/usePreferences";
import { ListCard } from "../../ListCard";
import { OptionsModal } from "../../OptionsModal";
import { SettingsRow } from "../../SettingsRow";

const TREE_OPTIONS = Object.entries(TREE_TYPES).map(([value, tree]) => ({ value, ...tree }));

export const TreeTypeRow = () => {
  const { treeType, setPreferences } = usePreferences();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListCard>
        <SettingsRow
          icon="traffic-light"
          color="green"
          label="Tree"
          value={TREE_TYPES[treeType].label}
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      <OptionsModal
        isVisible={isChoosing}
        title="Starting tree"
        options={TREE_OPTIONS}
        value={treeType}
        onChange={(value) => setPreferences({ treeType: value })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};
