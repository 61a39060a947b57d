import { AccountProvider, useAuthState } from "@sayline/core/account";
import { PreferencesProvider } from "@sayline/core/preferences";
import { useState } from "react";
import { Navigate, Outlet, useLocation, useMatch } from "react-router";

import { WebLiveProvider } from "../live";
import { joinClassNames } from "../ui/classNames";
import { ToastProvider } from "../ui/Toast";
import { WebUploadsProvider } from "../upload/WebUploadsProvider";
import { Header } from "./Header";
import { Main, SkipLink } from "./Main";
import styles from "./SignedInLayout.module.css";
import { StartupPage } from "./StartupPage";

export function SignedInLayout() {
  const auth = useAuthState();
  const { pathname, search } = useLocation();
  const isLivePage = useMatch("/captions") !== null;
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (auth.status === "signedIn" && !wasSignedIn) setWasSignedIn(true);

  if (auth.status === "loading") return null;
  if (auth.status === "signedOut") {
    const isDeliberate = wasSignedIn && auth.reason !== "sessionEnded";
    const state = { returnPath: isDeliberate ? "/" : pathname + search };
    return <Navigate to="/sign-in" state={state} replace />;
  }

  return (
    <AccountProvider account={auth.account}>
      <PreferencesProvider renderFallback={(state) => <StartupPage {...state} />}>
        <ToastProvider>
          <WebUploadsProvider>
            <WebLiveProvider>
              <div className={joinClassNames(styles.layout, isLivePage && styles.viewportHeight)}>
                <SkipLink />
                <Header />
                <Main>
                  <Outlet />
                </Main>
              </div>
            </WebLiveProvider>
          </WebUploadsProvider>
        </ToastProvider>
      </PreferencesProvider>
    </AccountProvider>
  );
}
