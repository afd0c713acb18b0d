import { useState } from "react";
import { AppText } from "../../../components/AppText";
import { ListCard } from "../../../components/ListCard";
import { SettingsRow } from "../../../components/SettingsRow";
import { TREE_TYPES } from "../../../constants/runs";
import { useAppearance } from "../../../contexts/AppearanceContext";
import { useNow } from "../../../hooks/useNow";
import { useClockOffsets } from "../../../hooks/useTracks";
import {
  formatGearing,
  formatSetupValue,
  getSetupValue,
} from "../../../services/setups/setupValues";
import { formatConditions } from "../../../services/tracks/trackTexts";
import {
  formatDateTime,
  formatDriverName,
  formatDuration,
  joinDetails,
} from "../../../utils/formatting";
import { ObservationsCard } from "./ObservationsCard";
import { PassEntryModal } from "./PassEntryModal";
import { PassSetupModal } from "./PassSetupModal";
import { TrackModal } from "./TrackModal";
import { TrackSlipModal } from "./TrackSlipModal";

const getTrackLabel = ({ track }) => (track ? (track.name ?? "Name this track") : "Conditions");

/** Returns the gearing and the first of the racer's own settings: "23/84 · Launch power 36%". */
const describeSetup = (setup) => {
  if (setup.isUnknown) return "Unknown";
  const setting = setup.settings.find(
    (field) => !field.isHidden && getSetupValue(setup, field) !== null,
  );
  return joinDetails(
    formatGearing(setup),
    setting && `${setting.label} ${formatSetupValue(setup, setting)}`,
  );
};

/** The lower half of a timeslip: what the racer adds to a run, or corrects. */
export const PassDetails = ({ run }) => {
  const { units } = useAppearance();
  const nowMs = useNow();
  const offsetsQuery = useClockOffsets(run);
  const [modalName, setModalName] = useState(null);

  const handleCloseModal = () => setModalName(null);

  return (
    <>
      <ObservationsCard run={run} />
      <ListCard>
        <SettingsRow
          icon="map-marker-outline"
          color="blue"
          label={getTrackLabel(run)}
          value={formatConditions(run, units) || "Add conditions"}
          onPress={() => setModalName("track")}
        />
        {run.finishElapsedMs !== null && (
          <SettingsRow
            icon="receipt-text-outline"
            color="green"
            label="Track slip"
            value={run.beamElapsedMs === null ? "Add ET" : formatDuration(run.beamElapsedMs)}
            onPress={() => setModalName("trackSlip")}
          />
        )}
        <SettingsRow
          icon="wrench-outline"
          color="orange"
          label="Setup"
          value={describeSetup(run.setup)}
          onPress={() => setModalName("setup")}
        />
        <SettingsRow
          icon="racing-helmet"
          color="purple"
          label={formatDriverName(run.driver)}
          value={run.vehicle.name}
          onPress={() => setModalName("entry")}
        />
      </ListCard>
      <AppText variant="caption" color="secondaryText" align="center">
        {joinDetails(
          formatDateTime(run.startedAt, nowMs),
          run.treeType && `${TREE_TYPES[run.treeType].label} tree`,
          run.sampleRateHz && `${run.sampleRateHz}\u00A0Hz`,
          run.importKey && "Imported",
        )}
      </AppText>
      {modalName === "track" && (
        <TrackModal
          run={run}
          clockOffset={offsetsQuery.data?.clockOffset}
          onClose={handleCloseModal}
        />
      )}
      {modalName === "trackSlip" && (
        <TrackSlipModal run={run} offsetsQuery={offsetsQuery} onClose={handleCloseModal} />
      )}
      {modalName === "setup" && <PassSetupModal run={run} onClose={handleCloseModal} />}
      {modalName === "entry" && <PassEntryModal run={run} onClose={handleCloseModal} />}
    </>
  );
};
