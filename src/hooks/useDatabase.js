import { useMutation, useQuery } from "@tanstack/react-query";
import { DATABASE_QUERY_KEY, useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { describeSaveError } from "../utils/storageErrors";

/** Loads load(reader) and reloads it after every commit. `key` must hold each value that `load` uses. */
export const useDatabaseQuery = (key, load, options) => {
  const { database } = useServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => database.read(load),
    ...options,
  });
};

/** Runs write(transaction, input) on mutate(input), and tells the racer when it fails. */
export const useDatabaseMutation = (write) => {
  const { database, crashReporter } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (input) => database.write((transaction) => write(transaction, input)),
    onError: (error) => {
      crashReporter.recordFailure("save", error);
      showToast({ tone: "error", text: describeSaveError(error) });
    },
  });
};
