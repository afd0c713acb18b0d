import { SPACING } from "../../constants/theme";
import { getDialResult } from "../../services/dialIn/dialResult";
import { Pill } from "../Pill";
import { PersonalBestPill, QualityPill } from "../QualityPill";
import { Row } from "../Row";

export const RunBadges = ({ timeslip: { run, isPersonalBest }, style }) => (
  <Row isSpread gap={SPACING.xs} style={style}>
    {run.redLight && <Pill icon="traffic-light" label="RED" color="red" />}
    {getDialResult(run)?.isBreakout && <Pill icon="timer-alert" label="BREAKOUT" color="red" />}
    {isPersonalBest && <PersonalBestPill />}
    {run.isExcluded && <Pill icon="minus-circle" label="Not counted" color="orange" />}
    <QualityPill run={run} />
  </Row>
);
