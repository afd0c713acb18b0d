import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { MessageState } from "../../components/MessageState";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { SectionHeader } from "../../components/SectionHeader";
import { TextButton } from "../../components/TextButton";
import { IMPORT_MODES } from "./importTexts";

/** The state of the search for candidates, or the heading of those found. */
export const CandidateListHeader = ({ search, mode, selection, caption }) => {
  const { formatRunCount, emptyTitle, emptyMessage } = IMPORT_MODES[mode];
  const { selectableCandidates, selectedCandidates, setSelected } = selection;
  const areAllSelected = selectedCandidates.length === selectableCandidates.length;

  if (search.isRunning) {
    return (
      <Notice icon="timer-outline" title="Timing the log">
        <ProgressBar label="Timing the log" fraction={search.fraction} />
      </Notice>
    );
  }
  if (search.error) {
    return (
      <MessageState
        icon="database-alert"
        color="red"
        title="This log couldn't be checked"
        message="Nothing was imported. Go back and try again."
      />
    );
  }
  if (!search.isSuccess) return null;
  const timedCount = search.result.filter(({ status }) => status !== "untimed").length;
  if (timedCount === 0)
    return (
      <MessageState
        icon="timer-off-outline"
        color="orange"
        title={emptyTitle}
        message={emptyMessage}
      />
    );

  return (
    <View>
      <SectionHeader title={`${formatRunCount(timedCount)} found`}>
        {selectableCandidates.length > 1 && (
          <TextButton
            label={areAllSelected ? "Select none" : "Select all"}
            variant="detail"
            onPress={() => setSelected(selectableCandidates, !areAllSelected)}
          />
        )}
      </SectionHeader>
      {caption && (
        <AppText variant="detail" color="secondaryText">
          {caption}
        </AppText>
      )}
    </View>
  );
};
