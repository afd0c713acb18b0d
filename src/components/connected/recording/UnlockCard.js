import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import * as yup from "yup";
import { LOGGER_STATUSES } from "../../../constants/loggerStatuses";
import { NO_ANSWER_MESSAGE } from "../../../constants/messages";
import { useUnlockMemory } from "../../../hooks/useLogger";
import { Button } from "../../Button";
import { FormField } from "../../FormField";
import { Notice } from "../../Notice";

const MAX_UINT32 = 0xffffffff;
const INVALID_CODE_MESSAGE = "Enter the code, in digits only.";

const UNLOCK_SCHEMA = yup.object({
  securityCode: yup
    .number()
    .typeError(INVALID_CODE_MESSAGE)
    .integer(INVALID_CODE_MESSAGE)
    .min(0, INVALID_CODE_MESSAGE)
    .max(MAX_UINT32, "That code is too long."),
});

export const UnlockCard = () => {
  const unlocking = useUnlockMemory();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { securityCode: "" },
    resolver: yupResolver(UNLOCK_SCHEMA),
  });

  const handleError = ({ code }) =>
    setError("securityCode", {
      message: code === "loggerRefused" ? "The logger didn't accept that code." : NO_ANSWER_MESSAGE,
    });

  const handleUnlock = handleSubmit(({ securityCode }) =>
    unlocking.mutate(securityCode, { onError: handleError }),
  );

  return (
    <Notice
      icon="lock"
      color="orange"
      title={LOGGER_STATUSES.locked.title}
      message="Enter the security code that was set in the RaceBox app. Slipline remembers it."
    >
      <FormField
        control={control}
        name="securityCode"
        label="Security code"
        inputMode="numeric"
        secureTextEntry
        onSubmitEditing={handleUnlock}
      />
      <Button label="Unlock" isBusy={unlocking.isPending} onPress={handleUnlock} />
    </Notice>
  );
};
