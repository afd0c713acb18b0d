import { useQuery, useQueryClient } from "@tanstack/react-query";
import { DATABASE_QUERY_KEY, useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { describeSaveError } from "../utils/storageErrors";
import { useGuardedMutation } from "./useGuardedMutation";

const PENDING_QUERY = { data: undefined, isPending: true, isSuccess: false, isError: false };

/**
 * Loads load(reader) and reloads it after every commit. `key` must hold each value that `load` uses.
 * A mounted component keeps its data during a reload. One that mounts during a reload is pending
 * until it ends, because the cached data predates the commit.
 */
export const useDatabaseQuery = (key, load, options) => {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [DATABASE_QUERY_KEY, ...key];
  const query = useQuery({ queryKey, queryFn: () => database.read(load), ...options });

  const isStale = queryClient.getQueryState(queryKey)?.isInvalidated && !query.isFetchedAfterMount;
  return isStale ? { ...PENDING_QUERY, refetch: query.refetch } : query;
};

/** Runs write(transaction, input) on mutate(input), and tells the racer when it fails. */
export const useDatabaseMutation = (write) => {
  const { database, crashReporter } = useServices();
  const showToast = useToast();
  return useGuardedMutation({
    mutationFn: (input) => database.write((transaction) => write(transaction, input)),
    onError: (error) => {
      crashReporter.recordFailure("save", error);
      showToast({ tone: "error", text: describeSaveError(error) });
    },
  });
};
