export const session = {
  serverAddress: 'Server address',
  organisation: 'Organisation',
  login: 'Login',
  loginHint: 'E-mail or mobile number',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  showTyped: 'Show what you typed',
  hideTyped: 'Hide what you typed',
  signIn: {
    subtitle: 'Field work, with or without a signal',
    action: 'Sign in',
    later: 'Not now',
    useCode: 'New here, or forgot your password?',
    reason: {
      pause:
        'Your session has ended. Your work is safe on this device, and is sent once you sign in.',
      expiry:
        'This device has not reached the server for 14 days. Sign in to go on. Your work is still here.',
      lostPhone:
        'This device was reported lost, so the office’s data was removed from it. Work that was never sent waits for its owner to sign in.',
    },
  },
  code: {
    title: 'Choose a password',
    subtitle: 'Enter the code that you were given, or ask for a new one.',
    label: 'Code',
    ask: 'Send me a new code',
    asked:
      'If this login exists, a code is on its way. If none arrives, your planner can give you one.',
    action: 'Save and sign in',
  },
  account: {
    title: 'Account',
    role: 'Role',
    changePassword: 'Change password',
    otherDevices: 'Your other devices will ask you to sign in again.',
    passwordChanged: 'Password changed',
    device: 'This device',
    language: 'Language',
    privacyPolicy: 'Privacy policy',
    version: 'Lintel version {{version}}',
  },
  signOut: {
    action: 'Sign out',
    hint: 'Signing out sends your work first, then removes all your data from this device.',
    title: 'Sign out and lose unsent work?',
    message:
      'This has not reached the office, and would be deleted for good:\n\n{{losses}}',
    drafts_one: '{{count, number}} draft visit',
    drafts_other: '{{count, number}} draft visits',
    pending_one: '{{count, number}} item waiting to be sent',
    pending_other: '{{count, number}} items waiting to be sent',
    failed_one: '{{count, number}} failed item',
    failed_other: '{{count, number}} failed items',
    confirm: 'Delete and sign out',
    stay: 'Stay signed in',
  },
};
