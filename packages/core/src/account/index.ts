export type { Account, DeviceData } from "./account";
export { AccountProvider, useAccount, useDeviceData } from "./AccountProvider";
export { type AuthState, SIGN_OUT_MESSAGES, type SignOutReason } from "./AuthController";
export { AuthProvider, useAuth, useAuthState } from "./AuthProvider";
export {
  type CredentialsForm,
  DELETE_CONFIRMATION,
  MIN_PASSWORD_LENGTH,
  type NewPasswordForm,
  newPasswordFormSchema,
  registerFormSchema,
  resetRequestFormSchema,
  signInFormSchema,
} from "./forms";
export {
  ACCOUNT_DELETION_WARNING,
  CURRENT_USER_QUERY_KEY,
  describeStorage,
  UNSENT_DATA_WARNING,
  useCurrentUser,
  useDeleteAccount,
  type User,
  useSignOut,
} from "./hooks";
export { type AccountForm, useAccountForm } from "./useAccountForm";
