import { useNavigation } from "@react-navigation/native";
import { Screen } from "../../components/Screen";
import { RUN_MODES } from "../../constants/runs";

/** The Screen of every Head-to-Head state that has no run under way. */
export const LobbyScreenFrame = (props) => {
  const navigation = useNavigation();
  return <Screen title={RUN_MODES.h2h.label} onBack={navigation.goBack} {...props} />;
};
