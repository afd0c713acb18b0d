import { AppText } from "../../src/components/AppText";
import { Button } from "../../src/components/Button";
import { ListRow } from "../../src/components/ListRow";
import { Pill } from "../../src/components/Pill";
import { useObservable } from "../../src/hooks/useObservable";
import { listResults } from "./hardwareCheckService";

const VERDICT_PILLS = {
  pass: { label: "Pass", icon: "check", color: "green" },
  fail: { label: "Fail", icon: "close", color: "red" },
  skip: { label: "Skipped", icon: "minus", color: "blue" },
};

export const HardwareCheckSection = ({ hardwareCheck }) => {
  const state = useObservable(hardwareCheck);
  const { isRunning, isFillingMemory, errorMessage } = state;
  const results = listResults(state);

  return (
    <>
      <AppText variant="label" color="secondaryText">
        Hardware check
      </AppText>
      <AppText variant="detail" color="secondaryText">
        Needs a connected, empty logger with a satellite fix. It records for two minutes, then
        erases what it recorded. Filling the memory takes about 2 h 20 min.
      </AppText>
      <Button
        label={isRunning ? "Checking the logger…" : "Check the logger"}
        isBusy={isRunning}
        onPress={() => hardwareCheck.startCheck()}
      />
      {errorMessage && (
        <AppText role="alert" variant="detail" color="red">
          {errorMessage}
        </AppText>
      )}
      {results.map(({ title, detail, verdict }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={detail}
          trailing={<Pill {...VERDICT_PILLS[verdict]} />}
        />
      ))}
      {!isRunning && results.length > 0 && (
        <Button label="Share the report" variant="secondary" onPress={hardwareCheck.shareReport} />
      )}
      {isFillingMemory ? (
        <Button
          label="Stop filling the memory"
          variant="secondary"
          onPress={hardwareCheck.stopFillingMemory}
        />
      ) : (
        <Button
          label="Check with a full memory"
          variant="secondary"
          isDisabled={isRunning}
          onPress={() => hardwareCheck.startCheck({ isFillingMemory: true })}
        />
      )}
    </>
  );
};
