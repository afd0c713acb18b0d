import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { SetupSummary } from "../../components/SetupSummary";
import { TREE_TYPES } from "../../constants/runs";
import { joinDetails } from "../../utils/formatting";

export const SetupCard = ({ run }) => (
  <Card>
    <AppText role="heading" variant="heading">
      Setup used
    </AppText>
    <SetupSummary setup={run.setup} />
    <AppText variant="caption" color="secondaryText">
      {joinDetails(
        run.vehicle.name,
        run.treeType && `${TREE_TYPES[run.treeType].label} tree`,
        run.sampleRateHz && `${run.sampleRateHz} Hz`,
        run.importKey && "Imported",
      )}
    </AppText>
  </Card>
);
