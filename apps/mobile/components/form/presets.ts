import { t } from 'i18next';
import { MAILED_CODE, PASSWORD_LENGTH } from '@investor-network/contract/auth';
import type { FieldProps } from './Field';

// The label, keypad and autofill of the fields that several forms have.

export const ADDRESS_INPUT = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInput = (): FieldProps => ({
  label: t('account.email'),
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
});

export const newPasswordInput = (): FieldProps => ({
  label: t('account.newPassword'),
  hint: t('account.passwordHint', { count: PASSWORD_LENGTH.min }),
  password: true,
  autoComplete: 'new-password',
});

export const mailedCodeInput = (): FieldProps => ({
  label: t('account.mail.code'),
  placeholder: '0'.repeat(MAILED_CODE.digits),
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  style: { fontSize: 22, letterSpacing: 6 },
});
