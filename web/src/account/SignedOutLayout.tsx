import { useAuthState } from "@sayline/core/account";
import { Navigate, Outlet, useLocation } from "react-router";

import { Brand } from "../shell/Brand";
import { Main } from "../shell/Main";
import { SoundWave } from "../ui/SoundWave";
import styles from "./SignedOutLayout.module.css";

export function SignedOutLayout() {
  const auth = useAuthState();
  const state: { returnPath?: string } | null = useLocation().state;

  if (auth.status === "loading") return null;
  if (auth.status === "signedIn") return <Navigate to={state?.returnPath ?? "/"} replace />;

  return (
    <div className={styles.layout}>
      <header className={styles.introduction}>
        <Brand />
        <div className={styles.pitch}>
          <SoundWave className={styles.wave} />
          <p className={styles.headline}>
            Read what is said,
            <br />
            as it is said.
          </p>
          <p className={styles.summary}>
            Captions for rooms, calls and recordings, made for deaf and hard of hearing people.
          </p>
        </div>
      </header>
      <Main className={styles.main}>
        <Outlet />
      </Main>
    </div>
  );
}
