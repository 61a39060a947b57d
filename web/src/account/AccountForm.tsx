import type { ReactNode } from "react";
import { Link, useLocation } from "react-router";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { usePageTitle } from "../ui/usePageTitle";
import styles from "./AccountForm.module.css";

interface AccountFormProps {
  title: string;
  description: string;
  submitLabel: string;
  /** The result of `useAccountForm`. */
  submission: { submit: () => void; isSubmitting: boolean; submitError: string | null };
  footer: ReactNode;
  children: ReactNode;
}

export function AccountForm({
  title,
  description,
  submitLabel,
  submission: { submit, isSubmitting, submitError },
  footer,
  children,
}: AccountFormProps) {
  usePageTitle(title);

  return (
    <form className={styles.form} noValidate onSubmit={submit}>
      <div>
        <h1>{title}</h1>
        <p className={styles.description}>{description}</p>
      </div>
      {children}
      {submitError && <Banner tone="danger" message={submitError} />}
      <Button type="submit" isBusy={isSubmitting}>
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
