export const account = {
  title: 'Account',
  onlyForPremium: 'Needed only for Premium',
  methods: {
    password: { title: 'Sign in', submit: 'Sign in' },
    signUp: { title: 'Create account', submit: 'Create account' },
    code: { title: 'Sign in', submit: 'Send code' },
    reset: { title: 'Reset password', submit: 'Send code' },
  },
  intros: {
    account: {
      title: 'Only for Premium',
      message: 'An account holds your subscription. Your records stay on this phone.',
    },
    code: {
      title: 'No password needed',
      message: 'We email you a code. If you are new, it creates your account.',
    },
    reset: { title: 'Get back in', message: 'We email you a code, and then you choose a new password.' },
  },
  email: 'Email',
  emailMissing: 'Enter your email address.',
  emailInvalid: 'Check the address. It needs one @, a domain with a dot, and no spaces or commas.',
  password: 'Password',
  passwordHint: 'At least {{min}} characters.',
  passwordMissing: 'Enter your password.',
  passwordShort: 'Use {{min}} characters or more.',
  passwordLong: 'That is too long. The most is 72 plain letters, or fewer with accents.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  useCode: 'Email me a code instead',
  usePassword: 'Sign in with a password',
  forgot: 'Forgot your password?',
  code: {
    title: 'Enter the code',
    heading: 'Check your email',
    sent: {
      confirm: 'To confirm your address, we sent a code to {{email}}.',
      signIn: 'We sent a code to {{email}}.',
      reset: 'If {{email}} has an account, we sent it a code.',
    },
    label: 'Six-digit code',
    hint: 'Not there? Look in your spam folder.',
    short: 'Enter all six digits.',
    submit: 'Continue',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another email',
  },
  newPassword: {
    heading: 'Choose a new password',
    message: 'The code was right, and you are signed in.',
    label: 'New password',
    submit: 'Save password',
    saved: 'Password changed',
  },
  leave: {
    credentials: { title: 'Discard what you entered?', message: 'You have not finished signing in.' },
    newPassword: {
      title: 'Discard the new password?',
      message: 'You stay signed in, and your password does not change.',
    },
  },
  signedIn: 'Signed in',
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    warning:
      'This phone uses the free plan until you sign in again. Your records stay, and a subscription is not cancelled.',
    done: 'Signed out',
  },
  delete: {
    label: 'Delete account',
    question: 'Delete your account?',
    warning:
      'Your email address and Premium status are erased from our server for good. The records on this phone stay. This does not cancel a subscription, so cancel it in your app store first.',
    done: 'Account deleted',
  },
};

export const accountFailures = {
  wrong_password: {
    title: 'That email and password do not match',
    advice: 'Check both, or reset your password.',
  },
  wrong_code: {
    title: 'That code is wrong or has expired',
    advice: 'Use the newest email, or send a new code.',
  },
  email_taken: { title: 'That email already has an account', advice: 'Sign in instead.' },
  email_refused: { title: 'We cannot send email to that address', advice: 'Check it, or use another.' },
  weak_password: {
    title: 'That password is too easy to guess',
    advice: 'Choose a longer one, with capitals, digits and symbols.',
  },
  too_many_emails: { title: 'Too many emails were asked for', advice: 'Wait a minute, then try again.' },
  sign_up_closed: {
    title: 'New accounts are closed for now',
    advice: 'Try again later. The free plan still works.',
  },
  account_suspended: { title: 'This account is suspended', advice: 'The free plan still works without it.' },
  signed_out: { title: 'You have been signed out', advice: 'Sign in, then try again.' },
};
