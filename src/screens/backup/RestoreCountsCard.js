import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";

const COLLECTION_ROWS = [
  { name: "runs", label: "Runs", icon: "flag-checkered" },
  { name: "vehicles", label: "Vehicles", icon: "car-sports" },
  { name: "setupSnapshots", label: "Setups", icon: "tune-variant" },
  { name: "customSettings", label: "Tune settings", icon: "tune" },
  { name: "tracks", label: "Tracks", icon: "map-marker-outline" },
  { name: "drivers", label: "Drivers", icon: "racing-helmet" },
  { name: "h2hSessions", label: "Head-to-Head races", icon: "sword-cross" },
  { name: "loggers", label: "Loggers", icon: "satellite-variant" },
];

const OUTCOME_COLORS = { new: "green", updated: "orange", unchanged: "secondaryText" };

const CountsRow = ({ label, icon, counts }) => {
  const outcomes = Object.entries(OUTCOME_COLORS).map(([outcome, color]) => ({
    text: `${counts[outcome].toLocaleString("en-US")}\u00A0${outcome}`,
    color: counts[outcome] > 0 ? color : "secondaryText",
    weight: counts[outcome] > 0 ? "semibold" : "regular",
  }));

  return (
    <ListRow
      accessible
      aria-label={`${label}: ${outcomes.map(({ text }) => text).join(", ")}`}
      leading={<Icon name={icon} color="blue" />}
      title={label}
    >
      <AppText variant="detail" color="secondaryText">
        {outcomes.map(({ text, color, weight }, index) => [
          index > 0 && " · ",
          <AppText key={text} variant="detail" color={color} weight={weight}>
            {text}
          </AppText>,
        ])}
      </AppText>
    </ListRow>
  );
};

/** One row for each collection that has records in the backup. */
export const RestoreCountsCard = ({ counts }) => (
  <ListCard>
    {COLLECTION_ROWS.filter(({ name }) =>
      Object.values(counts[name]).some((count) => count > 0),
    ).map(({ name, ...row }) => (
      <CountsRow key={name} {...row} counts={counts[name]} />
    ))}
  </ListCard>
);
