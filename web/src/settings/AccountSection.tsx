import { UNSENT_DATA_WARNING, useAccount, useSignOut } from "@sayline/core/account";
import { describeError } from "@sayline/core/api";
import { useState } from "react";
import { FaInfoCircle, FaSignOutAlt, FaTrashAlt } from "react-icons/fa";
import { Link } from "react-router";

import { Banner } from "../ui/Banner";
import { joinClassNames } from "../ui/classNames";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { CardRow, Section } from "../ui/Section";
import { Spinner } from "../ui/Spinner";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import styles from "./SettingsPage.module.css";

export function AccountSection() {
  const { email } = useAccount();
  const signOut = useSignOut();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Section title="Account">
      <CardRow>
        <p className={styles.note}>Signed in as</p>
        <b>{email}</b>
        {signOut.error && <Banner tone="danger" message={describeError(signOut.error)} />}
      </CardRow>
      <Link to="/about" className={styles.actionRow}>
        <FaInfoCircle aria-hidden />
        About Sayline
      </Link>
      <button
        type="button"
        className={styles.actionRow}
        onClick={() => signOut.mutate({ discardUnsentData: false })}
      >
        {signOut.isPending ? <Spinner /> : <FaSignOutAlt aria-hidden />}
        Sign out
      </button>
      <button
        type="button"
        className={joinClassNames(styles.actionRow, styles.destructive)}
        onClick={() => setIsDeleteOpen(true)}
      >
        <FaTrashAlt aria-hidden />
        Delete all my data
      </button>
      {signOut.data === "hasUnsentData" && (
        <ConfirmDialog
          title="Sign out anyway?"
          message={UNSENT_DATA_WARNING}
          confirmLabel="Sign out"
          isDestructive
          onConfirm={() => signOut.mutate({ discardUnsentData: true })}
          onCancel={signOut.reset}
        />
      )}
      {isDeleteOpen && <DeleteAccountDialog onClose={() => setIsDeleteOpen(false)} />}
    </Section>
  );
}
