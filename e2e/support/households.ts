import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@/lib/apiClient';
import type { SentInvitation } from '@/lib/types';
import { createAuthorizedClient, fetchCredentials, generateEmail } from './accounts';
import type { Phone } from './phone';

export async function createClientFor(email: string): Promise<ApiClient> {
  return createAuthorizedClient(await fetchCredentials(email));
}

export async function setDisplayName(email: string, displayName: string): Promise<void> {
  const api = await createClientFor(email);
  await api.patch('/account', { body: { displayName } });
}

export async function inviteCaregiver(ownerEmail: string, email: string): Promise<SentInvitation> {
  const api = await createClientFor(ownerEmail);
  return api.post('/household/invitations', { body: { email } });
}

/** Creates an account in the owner's household and returns its email address. */
export async function addMember(ownerEmail: string, displayName: string): Promise<string> {
  const email = generateEmail('caregiver');
  const invitation = await inviteCaregiver(ownerEmail, email);
  const api = await createClientFor(email);
  await api.post('/invitations/{id}/accept', { path: { id: invitation.id } });
  await api.patch('/account', { body: { displayName } });
  return email;
}

export async function addSubscription(email: string, expiresAt: Date): Promise<void> {
  const api = await createClientFor(email);
  const purchase = { store: 'fake', transactionId: randomUUID(), planId: 'yearly', expiresAt };
  await api.post('/entitlement', { body: { receipt: JSON.stringify(purchase) } });
}

export async function openCaregivers(phone: Phone): Promise<void> {
  await phone.tapButton(/^Profile/);
  await phone.tapButton(/^Caregivers/);
}
