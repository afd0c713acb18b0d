import { Controller } from "react-hook-form";
import { TextField } from "./TextField";

/** A TextField bound to one react-hook-form field. */
export const FormField = ({ control, name, ...props }) => (
  <Controller
    control={control}
    name={name}
    render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
      <TextField
        ref={ref}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    )}
  />
);
