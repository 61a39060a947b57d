import { describeStorage, useCurrentUser } from "@sayline/core/account";

import { ProgressBar } from "../ui/ProgressBar";
import styles from "./StorageSummary.module.css";

export function StorageSummary() {
  const { data: user } = useCurrentUser();
  if (!user) return null;
  const { label, usedFraction } = describeStorage(user);
  return (
    <div className={styles.storage}>
      <p>
        <b>Storage</b> {label}
      </p>
      <ProgressBar label="Storage used" fraction={usedFraction} />
    </div>
  );
}
