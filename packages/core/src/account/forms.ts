import { z } from "zod";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const DELETE_CONFIRMATION = "DELETE";

const emailSchema = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, "Enter an email address, like name@example.com.");

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export const registerFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestFormSchema = z.object({ email: emailSchema });

export const newPasswordFormSchema = z.object({
  code: z.string().trim().min(1, "Enter the code from the email."),
  password: newPasswordSchema,
});

export type CredentialsForm = z.infer<typeof signInFormSchema>;
export type NewPasswordForm = z.infer<typeof newPasswordFormSchema>;
