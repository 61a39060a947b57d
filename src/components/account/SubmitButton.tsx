import type { AccountForm } from "@sayline/core/account";
import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";

type Props = Omit<AccountForm<object>, "form"> & { label: string };

/** A form's button, below the reason that the last attempt failed. */
export function SubmitButton({ label, submit, isSubmitting, submitError }: Props): ReactElement {
  return (
    <>
      {submitError && <Banner tone="danger" message={submitError} />}
      <Button label={label} isBusy={isSubmitting} onPress={submit} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
