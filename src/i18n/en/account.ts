export const account = {
  title: 'Account',
  hint: 'Password, export, delete account',
  privacy: 'Privacy',
  yourPassword: 'Your password',
  groups: { signIn: 'Signing in', data: 'Your data' },
  name: { label: 'Name', change: 'Change name' },
  password: {
    change: 'Change password',
    note: 'Your other phones will be signed out.',
    current: 'Current password',
    forgot: "Forgot it? Sign out, then tap “Forgot password?” and we'll email you a code.",
    changed: 'Password changed',
  },
  signOut: {
    title: 'Sign out before syncing?',
    unsynced_one:
      "{{count}} entry hasn't synced yet. It stays on this phone and is sent the next time you sign in here.",
    unsynced_other:
      "{{count}} entries haven't synced yet. They stay on this phone and are sent the next time you sign in here.",
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  everywhere: {
    action: 'Sign out everywhere',
    hint: 'If a phone is lost or shared',
    title: 'Sign out everywhere?',
    message: "You'll be signed out on every phone, including this one.",
  },
  export: { action: 'Export my data', hint: 'All of it, in one file' },
  delete: {
    action: 'Delete account',
    effects: 'What happens',
    start: 'Delete my account',
    title: 'Delete your account?',
    message: "This can't be undone. Enter your password to confirm.",
    confirm: 'Delete for good',
    lastParent: "Your account wasn't deleted",
    first: 'Before you go',
    childHint: 'Hand over, add a parent or delete',
  },
} as const;
