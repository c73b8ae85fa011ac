export interface VerifiedPurchase {
  /** Unique across stores, and the same for a subscription and all of its renewals. */
  transactionId: string;
  /** The end of the subscription's latest period, also for a receipt from an earlier one. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /**
   * Resolves with null for a receipt that the store does not confirm. Rejects when the store is
   * unreachable, so that the app receives a 5xx and retries.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** Refuses every receipt: without a store integration, no purchase can be confirmed. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
