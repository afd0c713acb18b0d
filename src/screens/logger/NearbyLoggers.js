import { AppText } from "../../components/AppText";
import { ListCard } from "../../components/ListCard";
import { MessageState } from "../../components/MessageState";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { SectionHeader } from "../../components/SectionHeader";
import { Spinner } from "../../components/Spinner";
import { SPACING } from "../../constants/theme";
import { useConnectLogger, useLoggerState } from "../../hooks/useLogger";
import { useLoggerScan } from "../../hooks/useLoggerScan";
import { CodedError } from "../../utils/CodedError";
import { describeWriteRemedy } from "../../utils/storageErrors";
import { LoggerRow } from "./LoggerRow";
import { ScanProblem } from "./ScanProblem";

const SEARCHING_MESSAGE = {
  icon: "bluetooth",
  title: "Switch your logger on",
  message: "Slipline works with the RaceBox Micro and Mini S, sold separately.",
};
const EMPTY_SEARCH_MESSAGE = {
  icon: "magnify-close",
  color: "orange",
  title: "No logger found yet",
  message:
    "Check that it has power, bring it within a few steps, and close any other app that is connected to it.",
};
const REFUSED_NOTICE = {
  title: "The logger didn't connect",
  message:
    "It takes one phone at a time. Close the RaceBox app, move closer and tap Connect again.",
};
const UNSUPPORTED_NOTICE = {
  title: "This logger is not supported",
  message: "Slipline needs the onboard memory of a RaceBox Micro or Mini S.",
};

const describeConnectionError = (error) => {
  if (!(error instanceof CodedError))
    return { ...REFUSED_NOTICE, message: describeWriteRemedy(error) };
  return error.code === "unsupportedModel" ? UNSUPPORTED_NOTICE : REFUSED_NOTICE;
};

export const NearbyLoggers = () => {
  const connectedLogger = useLoggerState(({ logger }) => logger);
  const { loggers: scannedLoggers, isSearchEmpty, errorCode, restartScan } = useLoggerScan();
  const connection = useConnectLogger();

  if (errorCode && !connectedLogger)
    return <ScanProblem errorCode={errorCode} onRetry={restartScan} />;

  // A connected logger stops advertising, so it is listed from the connection.
  const loggers = [
    connectedLogger,
    ...scannedLoggers.filter(({ id }) => id !== connectedLogger?.id),
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title="Nearby loggers">
        <Row gap={SPACING.sm}>
          <Spinner />
          <AppText variant="detail" color="secondaryText">
            Scanning
          </AppText>
        </Row>
      </SectionHeader>
      {connection.isError && connection.variables !== connectedLogger?.id && (
        <Notice icon="bluetooth-off" color="red" {...describeConnectionError(connection.error)} />
      )}
      {loggers.length === 0 ? (
        <MessageState {...(isSearchEmpty ? EMPTY_SEARCH_MESSAGE : SEARCHING_MESSAGE)} />
      ) : (
        <ListCard>
          {loggers.map((logger) => (
            <LoggerRow
              key={logger.id}
              logger={logger}
              isConnected={logger === connectedLogger}
              isConnecting={connection.isPending && connection.variables === logger.id}
              onConnect={() => connection.mutate(logger.id)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
};
