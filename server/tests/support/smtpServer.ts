import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { MemoryMailer } from '../../dev/memoryMailer.js';

export const REJECTED_EMAIL = 'rejected@example.com';

export interface TestSmtpServer {
  url: string;
  inbox: MemoryMailer;
}

/** Receives mail over SMTP on loopback. Call it at the top level of a test file. */
export async function setUpSmtpServer(): Promise<TestSmtpServer> {
  const inbox = new MemoryMailer();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => {
      callback(address === REJECTED_EMAIL ? new Error(`No mailbox ${address}`) : undefined);
    },
    onData: (stream, { envelope }, callback) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) =>
          inbox.send({ to, subject, text, html: html || '' }),
        )
        .then(() => callback(), callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = smtpServer.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, inbox };
}
