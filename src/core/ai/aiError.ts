import type { InputError } from '../input/inputError';

export type AiErrorCode =
  | 'badKey'
  | 'noCredit'
  | 'rateLimit'
  | 'unknownModel'
  | 'providerDown'
  | 'region'
  /** The model declined to answer. */
  | 'refused'
  /** The provider rejected the request for a reason that has no code of its own. */
  | 'rejected'
  | 'connectionLost'
  | 'timeout'
  | 'truncated'
  | 'cancelled'
  /** Every attempt failed. `lastFailure` holds the cause. */
  | 'unreadable';

/** A failure after which the request is sent again. */
export type AttemptFailure = 'timeout' | 'truncated' | InputError;

/** Holds neither a provider's message nor an HTTP error, because both can contain the API key. */
export class AiError extends Error {
  readonly code: AiErrorCode;
  readonly lastFailure: AttemptFailure | null;

  constructor(code: AiErrorCode, lastFailure: AttemptFailure | null = null) {
    super(`AI request failed with code ${code}`);
    this.name = 'AiError';
    this.code = code;
    this.lastFailure = lastFailure;
  }
}
