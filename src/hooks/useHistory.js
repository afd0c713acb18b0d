import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { DATABASE_QUERY_KEY, useServices } from "../contexts/ServicesContext";
import { getHistoryMonth, getHistoryPage } from "../services/history/historyQueries";
import { getFilterChoices } from "../services/storage/historyRepository";
import { useDatabaseQuery } from "./useDatabase";

const mergePages = ({ pages }) => ({
  runs: pages.flatMap((page) => page.runs),
  daysByStart: new Map(pages.flatMap((page) => page.days).map((day) => [day.dayStartAt, day])),
});

/** The filters and the pages loaded for them. The data of `query` is { runs, daysByStart }. */
export const useHistory = () => {
  const { database } = useServices();
  const [filters, setFilters] = useState({});
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, "history", filters],
    queryFn: ({ pageParam: cursor }) =>
      database.read((reader) => getHistoryPage(reader, { filters, cursor })),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    // A reload reads every loaded page, so a hidden list waits and an unused filter drops its pages.
    enabled: isFocused,
    gcTime: 0,
  });

  const loadNextPage = async () => {
    // Joins a reload under way, because cancelling it would leave stale rows in the list.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  };

  return {
    query,
    isEmpty: query.isSuccess && query.data.runs.length === 0,
    // In list order, including the runs of the last loaded day that are on a later page.
    runIds: [...(query.data?.daysByStart.values() ?? [])].flatMap((day) => day.runIds),
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    setFilters,
    loadNextPage,
  };
};

export const useFilterChoices = () => useDatabaseQuery(["historyFilterChoices"], getFilterChoices);

/** The calendar's month: the one that holds monthAt, or the newest with a run when that is undefined. */
export const useHistoryMonth = (filters, monthAt) =>
  useDatabaseQuery(
    ["historyMonth", filters, monthAt],
    (reader) => getHistoryMonth(reader, { filters, monthAt }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
