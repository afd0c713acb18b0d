import { sum } from "d3-array";
import { isSameDay } from "date-fns/isSameDay";
import { useState } from "react";
import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { RacerBadge } from "../../components/RacerBadge";
import { SectionHeader } from "../../components/SectionHeader";
import { TextButton } from "../../components/TextButton";
import { RUN_MODES } from "../../constants/runs";
import { useNow } from "../../hooks/useNow";
import { formatDate, formatDriverName, joinDetails } from "../../utils/formatting";
import { RacerName } from "./RacerName";

const PAGE_SIZE = 10;
const BADGE_COLORS = ["red", "purple", "orange", "green"];

const describeScore = (records) =>
  joinDetails(
    `${sum(records, (record) => record.winCount)} won`,
    `${sum(records, (record) => record.lossCount)} lost`,
  );

const OpponentRow = ({ record, color, onPress }) => {
  const nowMs = useNow();
  const { name, racingNumber, winCount, lossCount, lastRacedAt } = record;
  const day = isSameDay(lastRacedAt, nowMs) ? "today" : formatDate(lastRacedAt, nowMs);
  const subtitle = `Last raced ${day}`;
  return (
    <ListRow
      aria-label={`${formatDriverName(record)}: ${describeScore([record])}. ${subtitle}`}
      accessibilityHint="Opens the last timeslip"
      leading={<RacerBadge racingNumber={racingNumber} color={color} />}
      title={<RacerName name={name} />}
      subtitle={subtitle}
      trailing={
        <AppText variant="heading" weight="bold" isNumeric>
          {winCount}–{lossCount}
        </AppText>
      }
      onPress={onPress}
    />
  );
};

/** `records` holds an OpponentRecord for each opponent. A row opens the last race's timeslip. */
export const OpponentRecords = ({ records, onOpenRun }) => {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { label, icon, color } = RUN_MODES.h2h;

  if (records.length === 0) {
    return (
      <Notice
        icon={icon}
        color={color}
        title="No Head-to-Head result yet"
        message="Race a friend from the Race tab. Your record against each opponent shows here."
      />
    );
  }

  return (
    <>
      <SectionHeader title={label}>
        <AppText variant="detail" color="secondaryText">
          {describeScore(records)}
        </AppText>
      </SectionHeader>
      <ListCard>
        {records.slice(0, visibleCount).map((record, index) => (
          <OpponentRow
            key={record.lastRunId}
            record={record}
            color={BADGE_COLORS[index % BADGE_COLORS.length]}
            onPress={() => onOpenRun(record.lastRunId)}
          />
        ))}
      </ListCard>
      {records.length > visibleCount && (
        <TextButton
          label="Show more opponents"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};
