export const emailCodes = {
  title: 'Check your email',
  message: 'Enter the code we sent to %{email}. It lasts %{minutes} minutes.',
  code: 'Code',
  confirm: 'Confirm',
  send: 'Send code',
  resend: 'Send a new code',
  sent: 'Code sent',
};
