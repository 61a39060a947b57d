import { z } from "zod";
import { createStore } from "zustand/vanilla";

import {
  type ApiClient,
  createApiClient,
  getData,
  hasErrorCode,
  isTransientError,
  type Schemas,
} from "../api";
import { removeCachedTranscripts } from "../library/offlineCache";
import { systemClock, withTimeout } from "../live/clock";
import { type PlatformServices, readStoredValue, writeStoredValue } from "../platform";
import { type Account, clearDeviceData, createAccount, type Credentials } from "./account";
import type { CredentialsForm, NewPasswordForm } from "./forms";

const CREDENTIALS_KEY = "credentials.v1";

/** After this long, sign-out completes and the logout request continues in the background. */
const LOGOUT_TIMEOUT_MS = 2000;

const credentialsSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });

export type SignOutReason = "sessionEnded" | "accountDeleted" | "deletionUnconfirmed";

export type AuthState =
  | { status: "loading" }
  | { status: "signedOut"; reason?: SignOutReason }
  | { status: "signedIn"; account: Account };

export const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  sessionEnded: "You have been signed out. Sign in again to continue where you left off.",
  accountDeleted: "Your account and all its data have been deleted.",
  deletionUnconfirmed:
    "You have been signed out and this device has been cleared. If you can still sign in, your account was not deleted.",
};

/** Owns the session token: obtains it, stores it, and discards it. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ status: "loading" }));
  private readonly anonymousApi: ApiClient;
  /** Being signed out or deleted. A 401 must not unmount its features before they are cleared. */
  private closingAccount: Account | null = null;
  /** Its deletion got no answer, so a later 401 means that it has probably succeeded. */
  private possiblyDeletedAccount: Account | null = null;

  constructor(private readonly platform: PlatformServices) {
    this.anonymousApi = createApiClient({
      baseUrl: platform.apiUrl,
      fetch: platform.fetch,
      getToken: () => null,
    });
    platform.signOutChannel?.subscribe((userId) => {
      const { account } = this;
      if (account?.userId === userId && account !== this.closingAccount)
        void this.closeAccount(account);
    });
  }

  private get account(): Account | null {
    const state = this.store.getState();
    return state.status === "signedIn" ? state.account : null;
  }

  async restoreSession(): Promise<void> {
    const credentials = await this.readCredentials();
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
    this.closingAccount = account;
    this.platform.signOutChannel?.publish(account.userId);
    const logout = account.api.http.POST("/auth/logout");
    await Promise.all([
      withTimeout(systemClock, LOGOUT_TIMEOUT_MS, logout).catch(() => undefined),
      clearDeviceData(account),
    ]);
    await this.endSession(account);
  }

  async deleteAccount(account: Account): Promise<void> {
    this.closingAccount = account;
    try {
      await account.api.http.DELETE("/account");
    } catch (error) {
      this.closingAccount = null;
      if (isTransientError(error)) this.possiblyDeletedAccount = account;
      if (hasErrorCode(error, "unauthorized")) await this.handleRejectedToken(account);
      throw error;
    }
    this.platform.signOutChannel?.publish(account.userId);
    await this.closeAccount(account, "accountDeleted");
  }

  private readCredentials(): Promise<Credentials | null> {
    // The keychain throws if it cannot decrypt the value, for example after a device restore.
    return readStoredValue(this.platform.credentials, CREDENTIALS_KEY, credentialsSchema).catch(
      () => null,
    );
  }

  private async startSession({ token, user }: Schemas["AuthResult"]): Promise<void> {
    const credentials: Credentials = { token, userId: user.id, email: user.email };
    await writeStoredValue(this.platform.credentials, CREDENTIALS_KEY, credentials);
    this.openAccount(credentials);
  }

  private openAccount(credentials: Credentials): void {
    const account: Account = createAccount(
      this.platform,
      credentials,
      () => void this.handleRejectedToken(account),
    );
    this.store.setState({ status: "signedIn", account }, true);
  }

  private async handleRejectedToken(account: Account): Promise<void> {
    if (account !== this.account || account === this.closingAccount) return;
    if (account === this.possiblyDeletedAccount)
      return this.closeAccount(account, "deletionUnconfirmed");
    // Unsent data stays, and is sent after the next sign-in. The server has all the rest.
    await this.endSession(account, "sessionEnded");
    await removeCachedTranscripts(account.storage);
  }

  private async closeAccount(account: Account, reason?: SignOutReason): Promise<void> {
    this.closingAccount = account;
    await clearDeviceData(account);
    await this.endSession(account, reason);
  }

  private async endSession(account: Account, reason?: SignOutReason): Promise<void> {
    this.store.setState({ status: "signedOut", reason }, true);
    // Another tab may have signed in since, and stored its own token.
    const stored = await this.readCredentials();
    if (stored && stored.token !== account.api.getToken()) return;
    await this.platform.credentials.removeItem(CREDENTIALS_KEY);
  }
}
