import { describeError } from "@sayline/core/api";
import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { Link, useLocation } from "react-router";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { usePageTitle } from "../ui/usePageTitle";
import styles from "./AccountForm.module.css";

interface AccountFormProps<Values extends FieldValues> {
  title: string;
  description: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** A rejection is shown above the button, and the fields keep their values. */
  onSubmit: (values: Values) => Promise<void>;
  footer: ReactNode;
  children: ReactNode;
}

export function AccountForm<Values extends FieldValues>({
  title,
  description,
  submitLabel,
  form,
  onSubmit,
  footer,
  children,
}: AccountFormProps<Values>) {
  usePageTitle(title);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitValues(values: Values) {
    setErrorMessage(null);
    await onSubmit(values).catch((error: unknown) => setErrorMessage(describeError(error)));
  }

  return (
    <form className={styles.form} noValidate onSubmit={form.handleSubmit(submitValues)}>
      <div>
        <h1>{title}</h1>
        <p className={styles.description}>{description}</p>
      </div>
      {children}
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button type="submit" isBusy={form.formState.isSubmitting}>
        {submitLabel}
      </Button>
      <div className={styles.footer}>{footer}</div>
    </form>
  );
}

/** A link between account pages that carries the path to return to after sign-in. */
export function AccountLink({ to, children }: { to: string; children: ReactNode }) {
  return (
    <Link to={to} state={useLocation().state}>
      {children}
    </Link>
  );
}
