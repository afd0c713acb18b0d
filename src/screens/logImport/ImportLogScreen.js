import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useIsEntitled } from "../../hooks/useSubscription";
import { FileImportScreen } from "./FileImportScreen";
import { IMPORT_TITLE } from "./importTexts";
import { LoggerImportScreen } from "./LoggerImportScreen";

/** The route parameter `source` is "file" or "logger". */
export const ImportLogScreen = ({ navigation, route }) => {
  const isEntitled = useIsEntitled();

  if (!isEntitled) {
    return (
      <Screen
        title={IMPORT_TITLE}
        footer={
          <Button label="See the plans" onPress={() => navigation.navigate(ROUTES.paywall)} />
        }
        onBack={navigation.goBack}
      >
        <MessageState
          icon="lock-outline"
          title="Importing needs a subscription"
          message="It makes new timeslips, as recording does. Your history, export, backup and restore stay free."
        />
      </Screen>
    );
  }

  return route.params.source === "logger" ? (
    <LoggerImportScreen navigation={navigation} />
  ) : (
    <FileImportScreen navigation={navigation} />
  );
};
