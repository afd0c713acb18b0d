import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { SetupSummary } from "../../components/setup/SetupSummary";
import { TREE_TYPES } from "../../constants/runs";
import { joinDetails } from "../../utils/formatting";

/** Repeats the header's runDescription, which long names truncate there. */
export const SetupCard = ({ run, runDescription }) => (
  <Card>
    <AppText role="heading" variant="heading">
      Setup used
    </AppText>
    <SetupSummary setup={run.setup} />
    <AppText variant="caption" color="secondaryText">
      {joinDetails(
        runDescription,
        run.treeType && `${TREE_TYPES[run.treeType].label} tree`,
        run.sampleRateHz && `${run.sampleRateHz}\u00A0Hz`,
        run.importKey && "Imported",
      )}
    </AppText>
  </Card>
);
