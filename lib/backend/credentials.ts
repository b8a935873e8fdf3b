import { z } from 'zod';
import { t } from '@/i18n';

export const CODE_LENGTH = 6;
/** Hosted Auth mails one address at most this often. */
export const RESEND_AFTER_MS = 60_000;
export const PASSWORD_MIN = 8;
/** Auth hashes with bcrypt, which takes no more. */
const PASSWORD_MAX_BYTES = 72;
const EMAIL_MAX = 254;

export interface Credentials {
  email: string;
  password: string;
}

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, t('account.emailMissing'))
  .max(EMAIL_MAX, t('common.tooLong', { max: EMAIL_MAX }))
  .regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, t('account.emailInvalid'));

const newPassword = z
  .string()
  .min(PASSWORD_MIN, t('account.passwordShort', { min: PASSWORD_MIN }))
  .refine((text) => new TextEncoder().encode(text).length <= PASSWORD_MAX_BYTES, t('account.passwordLong'));

export const newPasswordSchema = z.object({ password: newPassword });

const emailOnly = z.object({ email, password: z.string() });

/** What each way of signing in asks for. */
export const credentialSchemas = {
  password: z.object({ email, password: z.string().min(1, t('account.passwordMissing')) }),
  signUp: z.object({ email, password: newPassword }),
  code: emailOnly,
  reset: emailOnly,
};
export type Method = keyof typeof credentialSchemas;

/** The code in whatever was typed or pasted: "012 345", or the whole sentence from the email. */
export const codeIn = (text: string) =>
  (/\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
