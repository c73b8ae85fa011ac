import { createContact, listContacts, updateContact } from '@/services/contactService';
import { listBabies } from '@/services/babyService';
import { listVisits } from '@/services/visitService';
import { BABY_ID, NOW } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { recordVisit } from '@tests/support/visits';
import { buildHivesLog, loadAllergenStatus } from '@tests/support/visitSession';
import { createDevicePair, createDeviceWithBaby, createMember } from './devices';

it('brings a visit of a caregiver, and the allergy that it confirmed, to the owner', async () => {
  const owner = await createDeviceWithBaby();
  const member = await createMember(owner);
  await member.save({ foodLogs: [buildHivesLog('egg')] });

  await recordVisit(member.session, { egg: 'allergy' });
  for (const device of [member, owner]) await device.sync();

  expect(await listBabies(owner.session)).toMatchObject([{ knownAllergenIds: ['egg'] }]);
  expect(await listVisits(owner.session, BABY_ID)).toMatchObject([
    { answers: [{ answer: 'allergy', names: ['Egg'] }] },
  ]);
});

it('stays paused for a symptom that another phone added while the doctor cleared it', async () => {
  const { first, second } = await createDevicePair();
  const log = buildHivesLog('egg');
  await first.save({ foodLogs: [log] });
  for (const device of [first, second]) await device.sync();

  await second.save({ foodLogs: [{ ...log, symptoms: [...log.symptoms, 'bloody_stool'] }] });
  await recordVisit(first.session, { egg: 'cleared' });
  for (const device of [second, first]) await device.sync();

  expect(await loadAllergenStatus(first.session, 'egg')).toMatchObject({ pauseCause: 'reaction' });
});

it('keeps both phone numbers that two phones add offline', async () => {
  const { first, second } = await createDevicePair();

  await createContact(first.session, { name: 'Mom', phoneNumber: '555-0142' }, NOW);
  await createContact(second.session, { name: 'Dad', phoneNumber: '555-0143' }, NOW);
  for (const device of [first, second, first]) await device.sync();

  const contacts = await listContacts(first.session);
  expect(contacts.map(({ name }) => name).sort()).toEqual(['Dad', 'Mom']);
});

it('merges a new name and a new number of one contact', async () => {
  const { first, second } = await createDevicePair();
  await createContact(first.session, { name: 'Mom', phoneNumber: '555-0142' }, NOW);
  for (const device of [first, second]) await device.sync();
  const contact = getOnlyItem(await listContacts(second.session));

  await updateContact(first.session, contact, { ...contact, name: 'Mama' }, NOW);
  await updateContact(second.session, contact, { ...contact, phoneNumber: '555-0199' }, NOW);
  for (const device of [first, second, first]) await device.sync();

  expect(await listContacts(first.session)).toMatchObject([
    { name: 'Mama', phoneNumber: '555-0199' },
  ]);
});
