import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { MessageState } from "../../components/MessageState";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { RUN_MODES } from "../../constants/runs";
import { useHistory } from "../../hooks/useHistory";
import { formatSeconds } from "../../utils/formatting";

export const HistoryScreen = ({ navigation }) => (
  <Screen title="History" hasFloatingBar>
    <QueryState query={useHistory()}>
      {(runs) =>
        runs.length === 0 ? (
          <MessageState icon="history" title="No runs yet — record your first pass." />
        ) : (
          <ListCard>
            {runs.map(({ id, mode, finishElapsedMs }) => (
              <ListRow
                key={id}
                title={RUN_MODES[mode].label}
                subtitle={formatSeconds(finishElapsedMs)}
                onPress={() => navigation.navigate("Timeslip", { runId: id })}
              />
            ))}
          </ListCard>
        )
      }
    </QueryState>
  </Screen>
);
