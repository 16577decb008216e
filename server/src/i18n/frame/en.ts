export const en = {
  refusals: {
    not_signed_in: 'Sign in to continue',
    sign_in_failed: 'Could not sign in',
    profile_required: 'Enter your name and phone number to finish signing up',
    wrong_role: 'Your account cannot do this',
    not_found: 'This could not be found',
    invalid_input: (field: string, fault: { en: string; th: string }): string =>
      `${field}: ${fault.en}`,
    malformed_request: 'The request could not be read',
    value_out_of_range: 'A value is too large or cannot be saved',
    body_too_large: 'The request is larger than 1 MB',
    stale_cursor: 'This list has changed. Load it again from the start',
    idempotency_key_reused: 'This Idempotency-Key was already used for a different request',
    too_many_requests: 'Too many requests. Wait a minute and try again',
    unavailable: 'Saoek is unavailable for a moment. Try again shortly',
    server_error: 'Something went wrong on our side. Try again',
  },
}
