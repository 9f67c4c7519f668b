export const signIn = {
  tagline: 'Score every point.\nFind out where you stand.',
  email: {
    title: 'Sign in or join for free',
    message: 'We’ll email you a six-digit code.',
    label: 'Email address',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address, like you@example.com',
    submit: 'Email me a code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    invalid: 'Enter the six digits from the email',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'New code sent',
    changeEmail: 'Change email',
  },
  welcome: {
    overline: 'Welcome to Rallybook',
    title: 'Let’s get you on court',
    message: 'Your name appears on scoreboards, ladders and draws.',
    emailTitle: 'Email me when I’m needed',
    emailMessage: 'A result to confirm, a dispute or a challenge. Nobody else sees your address.',
  },
} as const;
