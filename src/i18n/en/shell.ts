export const shell = {
  notFound: {
    title: 'That link went out',
    message: 'It may be mistyped, or need a newer version of Rallybook.',
    goHome: 'Go to Home',
  },
  sessionUnreadable: 'We couldn’t open your account on this phone. Your matches are safe.',
} as const;
