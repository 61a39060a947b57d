import { Outlet, ScrollRestoration, type RouteObject } from "react-router";

import { AboutPage } from "./about/AboutPage";
import { RegisterPage } from "./account/RegisterPage";
import { ResetPasswordPage } from "./account/ResetPasswordPage";
import { SignedOutLayout } from "./account/SignedOutLayout";
import { SignInPage } from "./account/SignInPage";
import { TranscriptPage } from "./editor/TranscriptPage";
import { HomePage } from "./home/HomePage";
import { LibraryPage } from "./library/LibraryPage";
import { LivePage } from "./live";
import { SettingsPage } from "./settings/SettingsPage";
import { CrashPage } from "./shell/CrashPage";
import { NotFoundPage } from "./shell/NotFoundPage";
import { SignedInLayout } from "./shell/SignedInLayout";
import { UploadPage } from "./upload/UploadPage";

const signedOutRoutes: RouteObject[] = [
  { path: "sign-in", Component: SignInPage },
  { path: "register", Component: RegisterPage },
  { path: "reset-password", Component: ResetPasswordPage },
];

const signedInRoutes: RouteObject[] = [
  { index: true, Component: HomePage },
  { path: "captions", Component: LivePage },
  { path: "library", Component: LibraryPage },
  { path: "library/:transcriptId", Component: TranscriptPage },
  { path: "upload", Component: UploadPage },
  { path: "settings", Component: SettingsPage },
  { path: "about", Component: AboutPage },
  { path: "*", Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    element: (
      <>
        <Outlet />
        <ScrollRestoration />
      </>
    ),
    ErrorBoundary: CrashPage,
    children: [
      { Component: SignedOutLayout, children: signedOutRoutes },
      {
        Component: SignedInLayout,
        // The inner boundary keeps a live session and uploads running when one page throws.
        children: [{ ErrorBoundary: CrashPage, children: signedInRoutes }],
      },
    ],
  },
];
