const CONFLICT_STATUS = 409;
const STATUS_BY_CODE = {
  invalid_credentials: 401,
  session_expired: 401,
  account_disabled: 403,
  permission_denied: 403,
  not_found: 404,
  payload_too_large: 413,
  invalid_input: 422,
  invalid_passkey: 422,
  nonexistent_time: 422,
  wrong_password: 422,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export class ApiError extends Error {
  constructor(code, field = null) {
    super(`the fake server refused the request with code=${code}`);
    this.response = {
      status: STATUS_BY_CODE[code] ?? CONFLICT_STATUS,
      data: { code, message: this.message, field },
    };
  }
}
