export const watchPairing = {
  title: 'Watch',
  overline: 'For Wear OS',
  heading: 'Score from your wrist',
  introduction: 'Leave your phone in your bag. Points are saved on the watch and sync when it’s back online.',
  form: {
    title: 'Pair a watch',
    label: 'Code on your watch',
    hint: 'Open Rallybook on your own watch to see it.',
    invalid: 'Enter the {{length}} characters shown on your watch.',
    submit: 'Pair watch',
    paired: 'Watch paired',
  },
  list: {
    title: 'Your watches',
    name: 'Wear OS watch',
    pairedAt: 'Paired {{time}}',
    unpair: 'Unpair',
  },
  unpairDialog: {
    title: 'Unpair this watch?',
    message: 'It will stop syncing. Any points it hasn’t sent stay on the watch until you pair it again.',
    unpaired: 'Watch unpaired',
  },
} as const;
