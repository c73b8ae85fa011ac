import { z } from 'zod';
import type { ReceiptVerifier, VerifiedPurchase } from '../src/entitlement/receiptVerifier.js';
import { instantSchema, textSchema } from '../src/http/schemas.js';

const fakeReceiptSchema = z.object({
  store: z.literal('fake'),
  transactionId: textSchema.min(1).max(200),
  planId: z.enum(['monthly', 'yearly']),
  expiresAt: instantSchema,
});

function parseFakeReceipt(receipt: string): VerifiedPurchase | null {
  try {
    const { transactionId, expiresAt } = fakeReceiptSchema.parse(JSON.parse(receipt));
    return { transactionId: `fake:${transactionId}`, expiresAt: new Date(expiresAt) };
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return null;
    throw error;
  }
}

/** Accepts the unsigned JSON receipts of the app's FakeBilling. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(parseFakeReceipt(receipt)),
};
