import { ApiError } from '../../common/errors';

const REFUSALS = {
  unknown: [422, 'purchase_unknown', 'The store does not know this purchase'],
  mismatch: [422, 'purchase_mismatch', 'The store says that this purchase is for another product'],
  local: [403, 'local_receipt', 'This server does not accept purchases from the local store'],
  test: [403, 'test_purchase', 'This is a test purchase, and your account is not listed for testing'],
} as const;

/** A definite no. Any other failure to verify says nothing about the purchase, and is tried again. */
export class PurchaseRefused extends ApiError {
  constructor(reason: keyof typeof REFUSALS) {
    const [statusCode, code, message] = REFUSALS[reason];
    super(statusCode, code, message);
  }
}
