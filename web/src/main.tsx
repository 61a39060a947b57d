import "virtual:design-tokens.css";
import "./styles/global.css";
import "./styles/fonts.css";
import "./services/configureZod";

import { AuthProvider } from "@sayline/core/account";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";

import { routes } from "./routes";
import { createPlatformServices } from "./services/platformServices";

createRoot(document.getElementById("root")!).render(
  <StrictMode>
    <AuthProvider platform={createPlatformServices(window.location.origin)}>
      <RouterProvider router={createBrowserRouter(routes)} />
    </AuthProvider>
  </StrictMode>,
);
