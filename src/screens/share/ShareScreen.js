import { useRef } from "react";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FileErrorNotice } from "../../components/files/FileErrorNotice";
import { Notice } from "../../components/Notice";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { useExportSamples, useShareContent, useShareImage } from "../../hooks/useShare";
import { CaptureTarget } from "./CaptureTarget";
import { ComparisonImage } from "./ComparisonImage";
import { ImagePreview } from "./ImagePreview";
import { SlipImage } from "./SlipImage";

export const ShareScreen = ({ navigation, route }) => {
  const viewRef = useRef(null);
  const query = useShareContent(route.params.runIds);
  const imageShare = useShareImage(viewRef);
  const samplesExport = useExportSamples();

  if (!query.data) {
    return (
      <RecordFallbackScreen
        title="Share"
        recordName="Run"
        query={query}
        onBack={navigation.goBack}
      />
    );
  }

  const { runs, timeslip, canExportSamples } = query.data;
  const image = timeslip ? <SlipImage timeslip={timeslip} /> : <ComparisonImage runs={runs} />;
  // Android rejects a second share while one is open.
  const isExporting = samplesExport.isCreating || samplesExport.isSharing;
  const footer = (
    <>
      <FileErrorNotice
        error={imageShare.error ?? samplesExport.error}
        fallbackTitle="That wasn't shared"
      />
      <Button
        label="Share image"
        icon="export-variant"
        isBusy={imageShare.isRunning}
        isDisabled={isExporting}
        onPress={() => imageShare.startTask(query.data)}
      />
    </>
  );

  return (
    <Screen
      title="Share"
      footer={footer}
      overlay={<CaptureTarget viewRef={viewRef}>{image}</CaptureTarget>}
      onBack={navigation.goBack}
    >
      <ImagePreview>{image}</ImagePreview>
      <AppText variant="detail" color="secondaryText" align="center">
        The image shows no location, setup or notes.
      </AppText>
      {canExportSamples && (
        <Notice
          icon="file-table"
          color="green"
          title="Raw data"
          message="Every sample of this run, for a spreadsheet. This file does include GPS positions."
        >
          <Button
            label="Export samples"
            variant="secondary"
            isBusy={isExporting}
            isDisabled={imageShare.isRunning}
            onPress={() => samplesExport.startTask(timeslip.run)}
          />
        </Notice>
      )}
    </Screen>
  );
};
