import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
} from '@/utils/account-schemas';

const parseNewPassword = (new_password) =>
  changePasswordSchema.safeParse({ current_password: 'x', new_password });

it('trims an e-mail address', () => {
  expect(forgotPasswordSchema.parse({ email: ' ana@example.com ' }).email).toBe('ana@example.com');
});

it.each(['', 'ana', 'ana@', 'a b@example.com'])('rejects the e-mail address "%s"', (email) => {
  expect(forgotPasswordSchema.safeParse({ email }).success).toBe(false);
});

it('keeps the spaces around a password', () => {
  expect(parseNewPassword(' 123456 ').data.new_password).toBe(' 123456 ');
});

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('validates a password of %i astral code points as %s', (length, expected) => {
  expect(parseNewPassword('🐕'.repeat(length)).success).toBe(expected);
});

it('removes the spaces from a pasted reset code', () => {
  const values = resetPasswordSchema.parse({ code: '123 456 ', new_password: 'a long password' });

  expect(values.code).toBe('123456');
});
