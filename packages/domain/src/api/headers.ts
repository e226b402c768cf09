/** A UUID per command. A repeated key returns the first result and changes nothing. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** The phone's time when the user performed the command; earlier than sending time after an offline period. */
export const RECORDED_AT_HEADER = 'x-recorded-at';

/** The phone's time when it sent the request, from which the server detects clock skew. */
export const SENT_AT_HEADER = 'x-sent-at';

/** The member whose database the phone has open. The server refuses a request of another as `stale_membership`. */
export const MEMBER_UID_HEADER = 'x-member-uid';

/** The idempotency key of the client's latest accepted command. A server that has lost it answers `receipt_unknown`. */
export const LAST_RECEIPT_HEADER = 'x-last-receipt';
