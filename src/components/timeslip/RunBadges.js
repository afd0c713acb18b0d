import { SPACING } from "../../constants/theme";
import { Pill } from "../Pill";
import { PersonalBestPill, QualityPill } from "../QualityPill";
import { Row } from "../Row";

export const RunBadges = ({ timeslip: { run, isPersonalBest } }) => (
  <Row isSpread gap={SPACING.xs}>
    {run.redLight && <Pill icon="traffic-light" label="RED" color="red" />}
    {isPersonalBest && <PersonalBestPill />}
    {run.isExcluded && <Pill icon="minus-circle" label="Not counted" color="orange" />}
    <QualityPill run={run} />
  </Row>
);
