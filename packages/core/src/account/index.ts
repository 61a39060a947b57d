export type { Account, DeviceData } from "./account";
export { AccountProvider, useAccount, useDeviceData } from "./AccountProvider";
export { SIGN_OUT_MESSAGES } from "./AuthController";
export { AuthProvider, useAuth, useAuthState } from "./AuthProvider";
export {
  type CredentialsForm,
  DELETE_CONFIRMATION,
  NEW_PASSWORD_HINT,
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
