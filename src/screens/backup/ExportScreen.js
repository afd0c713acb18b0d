import { Button } from "../../components/Button";
import { FileErrorNotice } from "../../components/files/FileErrorNotice";
import { TaskProgressScreen } from "../../components/files/TaskProgressScreen";
import { Icon } from "../../components/Icon";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { MessageState } from "../../components/MessageState";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { ROUTES } from "../../constants/routes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useExportRuns, useExportSummary } from "../../hooks/useExport";
import { useNow } from "../../hooks/useNow";
import { useOpenTab } from "../../hooks/useOpenTab";
import { formatCount, formatDate } from "../../utils/formatting";

const TITLE = "Export runs";

const listColumnGroups = ({ speedLabel, lengthLabel }) => [
  {
    icon: "flag-checkered",
    title: "Run",
    subtitle: "Date, mode, driver, vehicle, data quality, tags and notes",
  },
  {
    icon: "timer-outline",
    title: "Splits",
    subtitle: `Reaction and dial, then time and ${speedLabel} at 6, 66 and 132\u00A0ft`,
  },
  {
    icon: "speedometer",
    title: "Performance",
    subtitle: `Max speed, peak G, and distance and elevation in ${lengthLabel}`,
  },
  {
    icon: "tune-variant",
    title: "Setup",
    subtitle: "Gearing, tires, battery, motor, weight and your own settings",
  },
  {
    icon: "map-marker-outline",
    title: "Track",
    subtitle: "Name, conditions and the ET on its own slip",
  },
];

const ExportSummary = ({ summary: { runCount, firstStartedAt, lastStartedAt }, isSelection }) => {
  const { units } = useAppearance();
  const nowMs = useNow();
  const openTab = useOpenTab();

  if (runCount === 0) {
    return (
      <MessageState
        icon="table-off"
        title="No runs to export"
        message="Record a pass, then come back for a spreadsheet of your runs."
      >
        <Button label="Go to Race" onPress={() => openTab(ROUTES.race)} />
      </MessageState>
    );
  }

  const dates = new Set([formatDate(firstStartedAt, nowMs), formatDate(lastStartedAt, nowMs)]);
  return (
    <>
      <Notice
        icon="file-table"
        color="green"
        title={formatCount(runCount, isSelection ? "selected run" : "run")}
        message={`${[...dates].join(" to ")}. One CSV file for Excel, Numbers or Google Sheets.`}
      />
      <SectionHeader title="In each row" />
      <ListCard>
        {listColumnGroups(units).map(({ icon, ...texts }) => (
          <ListRow key={icon} leading={<Icon name={icon} color="blue" />} {...texts} />
        ))}
      </ListCard>
    </>
  );
};

export const ExportScreen = ({ navigation, route }) => {
  const runIds = route.params?.runIds;
  const summaryQuery = useExportSummary(runIds);
  const csvExport = useExportRuns(runIds);

  if (csvExport.isCreating)
    return (
      <TaskProgressScreen
        title={TITLE}
        icon="file-table"
        label="Writing the CSV"
        task={csvExport}
      />
    );

  const footer = summaryQuery.data?.runCount > 0 && (
    <Button
      label="Export CSV"
      icon="export-variant"
      isBusy={csvExport.isSharing}
      onPress={() => csvExport.startTask()}
    />
  );

  return (
    <Screen title={TITLE} footer={footer} onBack={navigation.goBack}>
      <FileErrorNotice error={csvExport.error} fallbackTitle="The runs weren't exported" />
      <QueryState query={summaryQuery}>
        {(summary) => <ExportSummary summary={summary} isSelection={Boolean(runIds)} />}
      </QueryState>
    </Screen>
  );
};
