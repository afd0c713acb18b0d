import { useState } from "react";
import { IconButton } from "../../components/IconButton";
import { MessageState } from "../../components/MessageState";
import { QueryState } from "../../components/QueryState";
import { SheetModal } from "../../components/SheetModal";
import { useHistoryMonth } from "../../hooks/useHistory";
import { MonthCalendar } from "./MonthCalendar";

const TITLE = "Jump to a date";

const CalendarModal = ({ filters, onSelectDay, onClose }) => {
  const [monthAt, setMonthAt] = useState(filters.untilDayAt);
  const query = useHistoryMonth(filters, monthAt);

  return (
    <SheetModal title={TITLE} onClose={onClose}>
      <QueryState query={query}>
        {(month) =>
          month ? (
            <MonthCalendar
              month={month}
              selectedDayAt={filters.untilDayAt}
              onChangeMonth={setMonthAt}
              onSelectDay={onSelectDay}
            />
          ) : (
            <MessageState icon="calendar-blank" title="No runs to jump to" />
          )
        }
      </QueryState>
    </SheetModal>
  );
};

/** Opens a calendar of the days that match `filters`. Choosing one sets filters.untilDayAt. */
export const CalendarButton = ({ filters, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleSelectDay = (untilDayAt) => {
    setIsOpen(false);
    onChange({ ...filters, untilDayAt });
  };

  return (
    <>
      <IconButton icon="calendar-month-outline" label={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CalendarModal
          filters={filters}
          onSelectDay={handleSelectDay}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
