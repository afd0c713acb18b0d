import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { buildDefaultValues } from "../utils/formFields";
import { useDiscardPrompt } from "./useDiscardPrompt";

/**
 * A full-screen form: validates, saves through `mutation`, guards unsaved input, then calls onSaved.
 * `record` holds the id and values to edit, and is absent for a new record.
 */
export const useEditorForm = ({ schema, record, mutation, onSaved }) => {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildDefaultValues(schema, record),
    resolver: yupResolver(schema),
  });
  const discardPrompt = useDiscardPrompt(formState.isDirty && !mutation.isSuccess);
  const handleSaved = useEffectEvent(() => onSaved(mutation.data));

  // An effect, because the discard prompt must be lifted before the screen is left.
  useEffect(() => {
    if (mutation.isSuccess) handleSaved();
  }, [mutation.isSuccess]);

  return {
    control,
    discardPrompt,
    isSaving: mutation.isPending || mutation.isSuccess,
    submitForm: handleSubmit((values) => mutation.mutate({ ...values, id: record?.id })),
  };
};
