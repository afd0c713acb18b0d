import { Fragment } from "react";
import { useWatch } from "react-hook-form";
import { SETUP_FIELDS } from "../../constants/setupFields";
import { formatGearRatio } from "../../services/setups/setupValues";
import { readToothCount } from "../../services/setups/vehicleSchema";
import { MISSING_VALUE } from "../../utils/formatting";
import { AppText } from "../AppText";
import { FormField } from "../FormField";
import { Row } from "../Row";
import { GearField } from "./GearField";

const LiveGearRatio = ({ control }) => {
  const [pinion, spur] = useWatch({ control, name: ["pinion", "spur"] }).map(readToothCount);
  const gearRatio = formatGearRatio({ pinion, spur });
  return (
    <Row
      isSpread
      accessible
      aria-live="polite"
      aria-label={`Gear ratio: ${gearRatio ?? "unknown"}`}
    >
      <AppText variant="detail" weight="medium" color="secondaryText">
        Gear ratio
      </AppText>
      <AppText variant="section" color={gearRatio ? "text" : "secondaryText"} isNumeric>
        {gearRatio ? `${gearRatio} : 1` : MISSING_VALUE}
      </AppText>
    </Row>
  );
};

const SetupInput = ({ control, field: { key, type, label, placeholder } }) => {
  const inputProps = { control, name: key, label, placeholder };

  if (type === "teeth") return <GearField {...inputProps} />;
  if (type === "text") return <FormField {...inputProps} autoCorrect={false} />;
  return (
    <FormField
      {...inputProps}
      label={`${label}, g`}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

/** The vehicle editor's inputs for SETUP_FIELDS. */
export const SetupFields = ({ control }) =>
  SETUP_FIELDS.map((field) => (
    <Fragment key={field.key}>
      <SetupInput control={control} field={field} />
      {field.key === "spur" && <LiveGearRatio control={control} />}
    </Fragment>
  ));
