import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { MessageState } from "../../components/MessageState";
import { Screen } from "../../components/Screen";
import { MAX_LOG_SIZE_MB } from "../../constants/logImport";
import { describeReadError, IMPORT_TITLE } from "./importTexts";

const FORMATS = [
  {
    icon: "satellite-variant",
    color: "blue",
    title: "RaceBox",
    subtitle: "A track or drag session, as CSV or VBO",
  },
  {
    icon: "file-document-outline",
    color: "purple",
    title: "Dragy and VBOX",
    subtitle: "A log exported as VBO",
  },
  { icon: "speedometer", color: "orange", title: "RT Pro", subtitle: "A run exported as CSV" },
  {
    icon: "receipt-text",
    color: "green",
    title: "Slipline",
    subtitle: "The samples of a timeslip",
  },
];

/** Lists the supported formats, or explains why the last file was refused. */
export const ChooseLogScreen = ({ navigation, error, isPickerOpen, onPickFile }) => (
  <Screen
    title={IMPORT_TITLE}
    footer={
      <Button
        label={error ? "Choose another file" : "Choose a file"}
        icon="folder-open-outline"
        isBusy={isPickerOpen}
        onPress={onPickFile}
      />
    }
    onBack={navigation.goBack}
  >
    {error ? (
      <MessageState icon="file-alert-outline" color="red" {...describeReadError(error)} />
    ) : (
      <>
        <MessageState
          icon="file-import-outline"
          title="Bring your old passes"
          message={`Slipline times every pass in a log of up to ${MAX_LOG_SIZE_MB}\u00A0MB. You choose which ones to keep.`}
        />
        <ListCard>
          {FORMATS.map(({ icon, color, ...texts }) => (
            <ListRow
              key={texts.title}
              leading={<IconTile icon={icon} color={color} />}
              {...texts}
            />
          ))}
        </ListCard>
      </>
    )}
  </Screen>
);
