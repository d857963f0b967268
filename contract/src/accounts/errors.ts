export const accountErrors = {
  account_suspended: 403,
  profile_required: 409,
  email_taken: 409,
  mobile_taken: 409,
  account_deactivated: 409,
  code_wrong: 422,
  code_expired: 422,
  code_locked: 422,
  under_age: 422,
  too_many_codes: 429,
  code_not_sent: 503,
} as const;
