export const inviteCodes = {
  qrLabel: 'QR code of the link',
  copy: 'Copy code',
  copied: 'Code copied',
  share: 'Share link',
  replace: 'Replace code',
  replaceTitle: 'Replace this code?',
  replaceMessage: 'The old code, link and QR code will stop working. Anyone who has already used them stays.',
  replaceConfirm: 'Replace',
  placeholder: 'ABCD-2345',
  invalid: 'A code has 8 letters and numbers.',
} as const;
