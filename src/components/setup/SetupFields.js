import { useWatch } from "react-hook-form";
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

/** The inputs of SETUP_SCHEMA. */
export const SetupFields = ({ control }) => (
  <>
    <GearField control={control} name="pinion" label="Pinion" />
    <GearField control={control} name="spur" label="Spur" />
    <LiveGearRatio control={control} />
    <FormField
      control={control}
      name="tire"
      label="Tires"
      placeholder="e.g. Soft belted"
      autoCorrect={false}
    />
    <FormField
      control={control}
      name="battery"
      label="Battery"
      placeholder="e.g. 2S 6000 mAh"
      autoCorrect={false}
    />
    <FormField
      control={control}
      name="motor"
      label="Motor"
      placeholder="e.g. 3.5T"
      autoCorrect={false}
    />
    <FormField
      control={control}
      name="weightGrams"
      label="Weight, g"
      placeholder="Grams, or add kg, lb, oz"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
    <FormField control={control} name="notes" label="Notes" multiline />
  </>
);
