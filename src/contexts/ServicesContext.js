import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import { reportDefect } from "../services/crashReports/errorReporting";

const ServicesContext = createContext(null);

/** The first element of every query key that reads SQLite. */
export const DATABASE_QUERY_KEY = "database";

const createQueryClient = (crashReporter) =>
  new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportDefect(crashReporter, error) }),
    mutationCache: new MutationCache({ onError: (error) => reportDefect(crashReporter, error) }),
    // "always" keeps queries running without a network, which is how the app is normally used.
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });

/** Unlike the filter type "inactive", this is false for the disabled query of a covered screen. */
const isUnobserved = (query) => query.getObserversCount() === 0;

export const ServicesProvider = ({ services, children }) => {
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));

  useEffect(
    () =>
      services.database.onCommit(() => {
        // A screen that opens later must not start from outdated records, such as a form's defaults.
        queryClient.removeQueries({ queryKey: [DATABASE_QUERY_KEY], predicate: isUnobserved });
        queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      }),
    [queryClient, services],
  );

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
};

export const useServices = () => useContext(ServicesContext);
