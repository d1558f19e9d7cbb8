const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings for each kind of credential. */
export const credentialInputs = {
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
  code: { ...verbatim, autoCapitalize: 'characters', autoComplete: 'one-time-code' },
} as const;
