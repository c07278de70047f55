export const profile = {
  title: 'Profile',
  language: 'Language',
  languages: { system: 'Automatic', es: 'Español', en: 'English' },
  theme: 'Theme',
  themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  settings: 'Settings',
  dataPolicy: 'Data policy',
  terms: 'Terms',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Your tickets stay in your account, but you will need a connection to open them here again.',
  signOutOffline: 'You’re offline. Don’t sign out if you still need to show a ticket.',
  signOutConfirm: 'Yes, sign out',
};
