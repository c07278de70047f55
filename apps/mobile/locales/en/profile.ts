export const profile = {
  title: 'Profile',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Your tickets stay in your account, but you will need a connection to open them here again.',
  signOutConfirm: 'Yes, sign out',
};
