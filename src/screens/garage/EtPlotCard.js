import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { OptionsModal } from "../../components/OptionsModal";
import { Row } from "../../components/Row";
import { findSweptField, listSweepFields } from "../../services/garage/settingSweep";
import { formatTrackName } from "../../services/tracks/trackTexts";
import { SweepPlot } from "./SweepPlot";
import { TrendPlot } from "./TrendPlot";

const TREND_OPTION = { value: "trend", label: "Pass", description: "In the order they ran" };

const formatPlotTrack = (track) => (track.id === null ? "No track" : formatTrackName(track));

/** ET at one track of a getVehiclePage result, by pass or by a numeric setting. */
export const EtPlotCard = ({ page, onSelectTrack, onOpenRun }) => {
  const { vehicle, tracks, track, trackPasses, bestPass } = page;
  const [selectedKey, setSelectedKey] = useState(null);
  const [modalName, setModalName] = useState(null);
  const fields = useMemo(
    () => listSweepFields(vehicle.setup, trackPasses),
    [trackPasses, vehicle.setup],
  );
  const defaultKey = useMemo(() => findSweptField(trackPasses)?.key, [trackPasses]);

  const field = fields.find(({ key }) => key === (selectedKey ?? defaultKey));
  const trackName = formatPlotTrack(track);
  const handleCloseModal = () => setModalName(null);

  return (
    <Card>
      <Row isSpread>
        <Chip
          label={`ET by ${field?.label ?? "pass"}`}
          isOnCard
          onPress={() => setModalName("field")}
        />
        {tracks.length > 1 ? (
          <Chip
            label={trackName}
            aria-label={`Track: ${trackName}`}
            isOnCard
            onPress={() => setModalName("track")}
          />
        ) : (
          track.id !== null && (
            <AppText variant="detail" color="secondaryText" style={styles.trackName}>
              {trackName}
            </AppText>
          )
        )}
      </Row>
      {field ? (
        <SweepPlot key={field.key} passes={trackPasses} field={field} onOpenRun={onOpenRun} />
      ) : (
        <TrendPlot passes={trackPasses} bestRunId={bestPass.id} onOpenRun={onOpenRun} />
      )}
      <OptionsModal
        isVisible={modalName === "field"}
        title="Plot ET by"
        options={[TREND_OPTION, ...fields.map(({ key, label }) => ({ value: key, label }))]}
        value={field?.key ?? TREND_OPTION.value}
        onChange={setSelectedKey}
        onClose={handleCloseModal}
      />
      <OptionsModal
        isVisible={modalName === "track"}
        title="Track"
        options={tracks.map((entry) => ({ value: entry.id, label: formatPlotTrack(entry) }))}
        value={track.id}
        onChange={onSelectTrack}
        onClose={handleCloseModal}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ trackName: { flexShrink: 1 } });
