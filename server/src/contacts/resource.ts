import type { SyncedResource } from '../records/resource.js';
import { contactKeySchema, contactSchema, type Contact } from './schemas.js';

export const contactResource: SyncedResource<Contact> = {
  name: 'Contact',
  path: '/contacts',
  table: 'contacts',
  keySchema: contactKeySchema,
  schema: contactSchema,
  columns: {
    id: ['id', 'uuid'],
    name: ['name', 'text'],
    phoneNumber: ['phone_number', 'text'],
    createdAt: ['created_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  getBabyId: null,
  mergeRules: { cautiousFields: {} },
  transferRules: { replaceIds: (contact) => contact, combineRecords: null },
};
