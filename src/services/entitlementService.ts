import {
  queueReceipt,
  selectLatestReceiptResult,
  selectReceiptResult,
  type ReceiptResult,
} from '@/db/receiptQueries';
import { serverCacheTable } from '@/db/stateTables';
import { isPremiumAt } from '@/domain/subscription/premium';
import type { Entitlement } from '@/lib/types';
import type { Session } from '@/services/session';

export interface Subscription {
  isPremium: boolean;
  /** In the past for an ended subscription, and null if the household never had one. */
  expiresAt: string | null;
  /** False when another member of the household pays. */
  isPurchaser: boolean;
  /** The result of this phone's latest receipt, including one that was sent in the background. */
  latestReceipt: ReceiptResult | null;
}

const FREE_ENTITLEMENT: Entitlement = {
  entitlement: 'free',
  entitlementExpiresAt: null,
  isPurchaser: false,
};

export async function loadEntitlement({ database }: Session): Promise<Entitlement> {
  return (await serverCacheTable.get(database, 'entitlement')) ?? FREE_ENTITLEMENT;
}

export async function hasPremium(session: Session, now: Date): Promise<boolean> {
  return isPremiumAt(await loadEntitlement(session), now);
}

export async function getSubscription(session: Session, now: Date): Promise<Subscription> {
  // A sync stores the entitlement before it marks the receipt accepted. Reading in the opposite
  // order never pairs an accepted receipt with the entitlement from before it.
  const latestReceipt = await selectLatestReceiptResult(session.database);
  const entitlement = await loadEntitlement(session);

  return {
    isPremium: isPremiumAt(entitlement, now),
    expiresAt: entitlement.entitlementExpiresAt,
    isPurchaser: entitlement.isPurchaser,
    latestReceipt,
  };
}

/**
 * Asks the server, since another member may have subscribed after the last sync. If so, syncs to
 * download the premium content. Rejects when the server is unreachable.
 */
export async function fetchHouseholdPremium(session: Session): Promise<boolean> {
  const { entitlement } = await session.api.get('/entitlement');
  if (entitlement === 'free') return false;
  await session.sync.runSync('full');
  return true;
}

/**
 * Stores the receipt of a purchase or restore, then syncs, which sends it and downloads the premium
 * content. If the result is `pending`, later syncs send the receipt until the server answers.
 */
export async function submitReceipt(session: Session, receipt: string): Promise<ReceiptResult> {
  await queueReceipt(session.database, receipt);
  session.changes.emit('account');
  await Promise.allSettled([session.sync.runSync('full')]);
  return (await selectReceiptResult(session.database, receipt)) ?? { status: 'pending' };
}

/** Submits the store's current receipt, unless this phone has submitted it before. */
export async function submitRenewalReceipt(session: Session, receipt: string): Promise<void> {
  const previousResult = await selectReceiptResult(session.database, receipt);
  if (!previousResult) await submitReceipt(session, receipt);
}
