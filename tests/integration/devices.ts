import {
  acceptInvitation,
  listReceivedInvitations,
  sendInvitation,
} from '@/services/invitationService';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { executeSql } from '@tests/support/postgres';
import { TestDevice } from '@tests/support/testDevice';
import { sendWithInvalidToken } from '@tests/support/testNetwork';

function requireSetting(value: string | undefined): string {
  if (!value) throw new Error('No shared server; run these tests with npm run test:integration');
  return value;
}

export function executeServerSql(sql: string, parameters: unknown[]): Promise<void> {
  return executeSql(requireSetting(process.env.TEST_DATABASE_NAME), sql, parameters);
}

/** Returns a signed-out device. Without `email`, its account is a new one. */
export function createDevice(email?: string): TestDevice {
  return new TestDevice(requireSetting(process.env.TEST_SERVER_URL), email);
}

/** Like `createDevice`, on the server that has the whole starter library. */
export function createStarterDevice(): TestDevice {
  return new TestDevice(requireSetting(process.env.TEST_STARTER_SERVER_URL));
}

/** Signs `device` in and syncs the default baby. */
export async function createDeviceWithBaby(device = createDevice()): Promise<TestDevice> {
  await device.signIn();
  await device.save({ babies: [buildBaby()] });
  await device.sync();
  return device;
}

/** Signs `device`'s account in on another phone, which then holds what the server has. */
export function signInAgain(device: TestDevice): Promise<TestDevice> {
  return new TestDevice(device.serverUrl, device.email).signIn();
}

/** Returns two devices of one account that have both synced the default baby and `log`. */
export async function createDevicePair() {
  const first = await createDeviceWithBaby();
  const log = buildFoodLog({ createdByUserId: first.session.user.id });
  await first.save({ foodLogs: [log] });
  await first.sync();
  return { first, second: await signInAgain(first), log };
}

/** Returns a signed-in device of a new account that `owner` has invited. */
export async function createInvitee(owner: TestDevice) {
  const invitee = createDevice();
  await sendInvitation(owner.session, invitee.email);
  await invitee.signIn();
  const invitation = getOnlyItem(await listReceivedInvitations(invitee.session));
  return { invitee, invitation };
}

export const JOIN_WITHOUT_BABIES = { displayName: 'Sam', choices: [] };

export async function createMember(owner: TestDevice): Promise<TestDevice> {
  const { invitee, invitation } = await createInvitee(owner);
  await acceptInvitation(invitee.session, invitation.id, JOIN_WITHOUT_BABIES);
  return invitee;
}

export async function expireSession(device: TestDevice): Promise<void> {
  device.network.defaultAdapter = sendWithInvalidToken;
  await expect(device.sync()).rejects.toMatchObject({ status: 401 });
  await device.getSettledState();
  device.network.setOnline(true);
}
