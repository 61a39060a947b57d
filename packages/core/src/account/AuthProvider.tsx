import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { PlatformServices } from "../platform";
import { AuthController, type AuthState } from "./AuthController";

const AuthContext = createContext<AuthController | null>(null);

type Props = { platform: PlatformServices; children: ReactNode };

export function AuthProvider({ platform, children }: Props): ReactElement {
  const [controller] = useState(() => new AuthController(platform));
  useEffect(() => void controller.restoreSession(), [controller]);
  return <AuthContext value={controller}>{children}</AuthContext>;
}

export function useAuth(): AuthController {
  const controller = use(AuthContext);
  if (!controller) throw new Error("useAuth requires an AuthProvider ancestor.");
  return controller;
}

export function useAuthState(): AuthState {
  return useStore(useAuth().store);
}
