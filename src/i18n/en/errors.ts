/** User-facing text for the API's error codes. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: 'No connection. Check your signal and try again.',
  server_error: 'Rallybook is having trouble. Please try again shortly.',
  service_unavailable: 'Rallybook is having trouble. Please try again shortly.',
  invalid_input: 'Something there doesn’t look right. Check it and try again.',
  not_found: 'We can’t find that. It may have been deleted, or you may no longer have access.',
  not_authenticated: 'Please sign in again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  payload_too_large: 'That’s too large to send.',
  membership_required: 'That’s an extra for members.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code no longer works. Send yourself a new one.',
  sign_in_locked: 'Too many wrong codes today. Try again tomorrow.',
  account_suspended: 'This account is suspended. Contact support.',
  mail_unavailable: 'We couldn’t send the email. Please try again shortly.',
  contact_email_mismatch: 'Use the address that you sign in with.',
  invalid_receipt: 'The store couldn’t confirm this purchase. If you’ve just paid, try Restore purchase shortly.',
  subscription_inactive: 'This membership has expired or was refunded.',
  purchase_owned_by_other_account:
    'This membership belongs to another Rallybook account. Sign in to that one to use it.',
  invalid_pairing_code: 'That code isn’t right or has expired. Check your watch and try again.',
} as const;
