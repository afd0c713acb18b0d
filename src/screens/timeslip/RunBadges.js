import { Pill } from "../../components/Pill";
import { PersonalBestPill, QualityPill } from "../../components/QualityPill";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";

export const RunBadges = ({ timeslip: { run, isPersonalBest } }) => (
  <Row isSpread gap={SPACING.xs}>
    {run.redLight && <Pill icon="traffic-light" label="RED" color="red" />}
    {isPersonalBest && <PersonalBestPill />}
    <QualityPill run={run} />
  </Row>
);
