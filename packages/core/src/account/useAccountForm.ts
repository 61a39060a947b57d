import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { describeError } from "../api";

export type AccountForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  submit: (event?: { preventDefault?: () => void }) => void;
  isSubmitting: boolean;
  /** Why the request failed, in the user's words. The typed values are kept. */
  submitError: string | null;
};

/** Validates a form against `schema` and passes its values to `sendValues`. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<void>,
): AccountForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { isSubmitting } = form.formState;

  const validateAndSend = form.handleSubmit((values) =>
    sendValues(values).catch((error: unknown) => setSubmitError(describeError(error))),
  );

  return {
    form,
    isSubmitting,
    submitError,
    submit(event) {
      event?.preventDefault?.();
      if (isSubmitting) return;
      setSubmitError(null);
      void validateAndSend();
    },
  };
}
