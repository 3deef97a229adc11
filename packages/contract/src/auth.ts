import { z } from 'zod';
import { route } from './route';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const MAILED_CODE = { digits: 6, minutes: 15, attempts: 5 } as const;

/** The app's screens that mailed links open, with `?token=`. */
export const MAILED_LINK_PATHS = {
  'sign-in': '/magic-link',
  'password-reset': '/reset-password',
  confirmation: '/confirm-email',
} as const;

const EMAIL_RULE = 'Enter a valid email address';
export const emailSchema = z
  .string(EMAIL_RULE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_RULE)
  .regex(z.regexes.html5Email, EMAIL_RULE);

const newPasswordSchema = z
  .string('Choose a password')
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`);

const typedPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`);

const CODE_RULE = `Enter the ${MAILED_CODE.digits}-digit code from the email`;
export const mailedCodeSchema = z
  .string(CODE_RULE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE.digits}}$`), CODE_RULE);

const tokenSchema = z.string().min(1).max(200);

export const registerSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export const mailRequestSchema = z.object({ email: emailSchema });
export const refreshSchema = z.object({ refreshToken: tokenSchema });

/** Proof of having read a mail: its link's token, or the address with the typed code. */
export const mailProofSchema = z
  .object({ token: tokenSchema.optional(), email: emailSchema.optional(), code: mailedCodeSchema.optional() })
  .refine(
    ({ token, email, code }) => token ?? (email && code),
    'Send the token from the link, or the email address and the code',
  );

/** Whose a mailed link is. Asking does not use it up. */
export const linkOwnerSchema = z.object({ email: z.string() });

export const resetPasswordSchema = mailProofSchema.safeExtend({ password: newPasswordSchema });

export const changePasswordSchema = z.object({
  /** Left out by a member who has no password yet. */
  currentPassword: typedPasswordSchema.optional(),
  newPassword: newPasswordSchema,
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const magicLinkSignInSchema = tokensSchema.extend({
  /** The account was unconfirmed, so its earlier password and sign-ins were dropped. Tell the member. */
  earlierAccessEnded: z.boolean(),
});

export type Credentials = z.infer<typeof loginSchema>;
export type MailProof = z.infer<typeof mailProofSchema>;
export type ResetPassword = z.infer<typeof resetPasswordSchema>;
export type ChangePassword = z.infer<typeof changePasswordSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type MagicLinkSignIn = z.infer<typeof magicLinkSignInSchema>;

const asGuest = { method: 'POST', access: 'public' } as const;

export const authRoutes = {
  register: route({
    ...asGuest,
    path: '/auth/register',
    body: registerSchema,
    answer: tokensSchema,
    status: 201,
  }),
  login: route({ ...asGuest, path: '/auth/login', body: loginSchema, answer: tokensSchema }),
  requestMagicLink: route({ ...asGuest, path: '/auth/magic-link', body: mailRequestSchema, status: 202 }),
  redeemMagicLink: route({
    ...asGuest,
    path: '/auth/magic-link/redeem',
    body: mailProofSchema,
    answer: magicLinkSignInSchema,
  }),
  requestPasswordReset: route({
    ...asGuest,
    path: '/auth/password-reset',
    body: mailRequestSchema,
    status: 202,
  }),
  resetPassword: route({
    ...asGuest,
    path: '/auth/password-reset/redeem',
    body: resetPasswordSchema,
    answer: tokensSchema,
  }),
  inspectLink: route({
    ...asGuest,
    path: '/auth/links/inspect',
    body: z.object({ token: tokenSchema }),
    answer: linkOwnerSchema,
  }),
  refresh: route({ ...asGuest, path: '/auth/refresh', body: refreshSchema, answer: tokensSchema }),
  logout: route({ method: 'POST', path: '/auth/logout' }),
  requestConfirmation: route({ method: 'POST', path: '/auth/confirmation', status: 202 }),
  confirm: route({ method: 'POST', path: '/auth/confirmation/redeem', body: mailProofSchema }),
  changePassword: route({
    method: 'PUT',
    path: '/me/password',
    body: changePasswordSchema,
    answer: tokensSchema,
  }),
};
