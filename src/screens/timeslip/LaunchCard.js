import { least } from "d3-array";
import { useMemo, useState } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { Row } from "../../components/Row";
import { formatAccelG } from "../../utils/formatting";

const describePoint = ({ forwardG, elapsedMs }) =>
  `${formatAccelG(forwardG)}\u00A0G at ${(elapsedMs / 1000).toFixed(2)}\u00A0s`;

export const LaunchCard = ({ launchMotion: { points, peak } }) => {
  const [cursorSeconds, setCursorSeconds] = useState(null);
  const series = useMemo(
    () => [
      {
        key: "launch",
        color: "orange",
        hasFill: true,
        points: points.map((point) => ({ x: point.elapsedMs / 1000, y: point.forwardG })),
      },
    ],
    [points],
  );

  const cursorPoint =
    cursorSeconds === null
      ? peak
      : least(points, (point) => Math.abs(point.elapsedMs / 1000 - cursorSeconds));
  return (
    <Card>
      <Row isSpread>
        <AppText role="heading" variant="heading">
          Launch
        </AppText>
        <AppText variant="label" isNumeric>
          Peak {describePoint(peak)}
        </AppText>
      </Row>
      <LineChart
        series={series}
        xUnit="s"
        height={130}
        summary={`Chart of the accelerometer over the first second, with a peak of ${describePoint(peak)}.`}
        cursor={{ x: cursorPoint.elapsedMs / 1000, values: [cursorPoint.forwardG] }}
        onCursorChange={setCursorSeconds}
      />
      <AppText variant="detail" color="secondaryText">
        {cursorPoint === peak
          ? "Forward G from the logger's accelerometer."
          : `Cursor: ${describePoint(cursorPoint)}`}
      </AppText>
    </Card>
  );
};
