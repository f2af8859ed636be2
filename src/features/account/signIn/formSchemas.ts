import * as v from 'valibot';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;

export const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com';

export const normalizedEmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
);

// Looser than v.email, which refuses apostrophes and international domains. The server decides.
const emailSchema = v.pipe(
  normalizedEmailSchema,
  v.nonEmpty('Enter your e-mail address'),
  v.regex(/^[^\s@]+@[^\s@]+$/, INVALID_EMAIL_MESSAGE),
);

// The server counts code points.
const newPasswordSchema = v.pipe(
  v.string(),
  v.check(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  v.check(
    password => [...password].length <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  ),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});

export const signUpSchema = v.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = v.object({ email: emailSchema });

export const resetConfirmationSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(text => text.normalize('NFKC').replace(/\D/g, '')),
    v.length(
      RESET_CODE_LENGTH,
      `Enter the ${RESET_CODE_LENGTH} digits from the e-mail`,
    ),
  ),
  newPassword: newPasswordSchema,
});
