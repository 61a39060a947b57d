import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { type ApiClient, createApiClient, getData, type Schemas } from "../api";
import { type PlatformServices, readStoredValue, writeStoredValue } from "../platform";
import { type Account, clearDeviceData, createAccount, type Credentials } from "./account";
import type { CredentialsForm, NewPasswordForm } from "./forms";

const CREDENTIALS_KEY = "credentials.v1";

const credentialsSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });

export type SignOutReason = "sessionEnded" | "accountDeleted";

export type AuthState =
  | { status: "loading" }
  | { status: "signedOut"; reason?: SignOutReason }
  | { status: "signedIn"; account: Account };

export const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  sessionEnded: "You have been signed out. Sign in again to continue where you left off.",
  accountDeleted: "Your account and all its data have been deleted.",
};

/** Owns the session token: obtains it, stores it, and discards it. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ status: "loading" }));
  private readonly anonymousApi: ApiClient;

  constructor(private readonly platform: PlatformServices) {
    this.anonymousApi = createApiClient({
      baseUrl: platform.apiUrl,
      fetch: platform.fetch,
      getToken: () => null,
    });
  }

  async restoreSession(): Promise<void> {
    // The keychain throws if it cannot decrypt the value, for example after a device restore.
    const credentials = await readStoredValue(
      this.platform.credentials,
      CREDENTIALS_KEY,
      credentialsSchema,
    ).catch(() => null);
    if (credentials) this.openAccount(credentials);
    else this.store.setState({ status: "signedOut" }, true);
  }

  async signIn(body: CredentialsForm): Promise<void> {
    await this.startSession(await getData(this.anonymousApi.http.POST("/auth/login", { body })));
  }

  async register(body: CredentialsForm): Promise<void> {
    await this.startSession(await getData(this.anonymousApi.http.POST("/auth/register", { body })));
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.anonymousApi.http.POST("/auth/password-reset", { body: { email } });
  }

  async confirmPasswordReset(body: NewPasswordForm & { email: string }): Promise<void> {
    const request = this.anonymousApi.http.POST("/auth/password-reset/confirm", { body });
    await this.startSession(await getData(request));
  }

  /** Clears the device even if the server is unreachable, since the token is discarded too. */
  async signOut(account: Account): Promise<void> {
    await clearDeviceData(account);
    await account.api.http.POST("/auth/logout").catch(() => undefined);
    await this.endSession();
  }

  async deleteAccount(account: Account): Promise<void> {
    await account.api.http.DELETE("/account");
    await clearDeviceData(account);
    await this.endSession("accountDeleted");
  }

  private async startSession({ token, user }: Schemas["AuthResult"]): Promise<void> {
    const credentials: Credentials = { token, userId: user.id, email: user.email };
    await writeStoredValue(this.platform.credentials, CREDENTIALS_KEY, credentials);
    this.openAccount(credentials);
  }

  private openAccount(credentials: Credentials): void {
    // A revoked token keeps the device data: unsent captions are sent after the next sign-in.
    const account: Account = createAccount(this.platform, credentials, () => {
      const state = this.store.getState();
      if (state.status === "signedIn" && state.account === account) {
        void this.endSession("sessionEnded");
      }
    });
    this.store.setState({ status: "signedIn", account }, true);
  }

  private async endSession(reason?: SignOutReason): Promise<void> {
    this.store.setState({ status: "signedOut", reason }, true);
    await this.platform.credentials.removeItem(CREDENTIALS_KEY);
  }
}
