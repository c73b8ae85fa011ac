import assert from 'node:assert/strict';
import { load, type CheerioAPI } from 'cheerio';
import { addStaffMember } from '../../src/staff/queries.js';
import { generateEmail } from './accounts.js';
import type { TestServer } from './testServer.js';

/** Values by field name. An empty array unchecks a checkbox. */
export type FormChanges = Record<string, string | string[]>;

export interface AdminPage {
  status: number;
  path: string;
  $: CheerioAPI;
}

export function listTexts({ $ }: AdminPage, selector: string): string[] {
  return $(selector)
    .toArray()
    .map((element) => $(element).text().trim());
}

export function getFieldValue({ $ }: AdminPage, name: string): unknown {
  return $(`[name="${name}"]`).val();
}

export function getItemId({ path }: AdminPage): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function applyChanges(encodedValues: string, changes: FormChanges): URLSearchParams {
  const form = new URLSearchParams(encodedValues);
  for (const [name, values] of Object.entries(changes)) {
    form.delete(name);
    for (const value of [values].flat()) form.append(name, value);
  }
  return form;
}

/** Uses the editor site as a browser without scripts does. */
export class EditorClient {
  cookie = '';

  constructor(
    readonly server: TestServer,
    readonly email = generateEmail(),
  ) {}

  /** Sends one request, without following a redirect. */
  async send(path: string, form?: URLSearchParams, headers?: object): Promise<Response> {
    const response = await fetch(this.server.url + path, {
      method: form ? 'POST' : 'GET',
      headers: { Cookie: this.cookie, Origin: this.server.config.publicUrl, ...headers },
      body: form,
      redirect: 'manual',
    });
    this.cookie = response.headers.get('Set-Cookie')?.split(';')[0] ?? this.cookie;
    return response;
  }

  async open(path: string, form?: URLSearchParams): Promise<AdminPage> {
    const response = await this.send(path, form);
    const location = response.headers.get('Location');
    if (location) return this.open(location);
    const $ = load(await response.text());
    return { status: response.status, path: new URL(response.url).pathname, $ };
  }

  post(path: string, values: Record<string, string> = {}): Promise<AdminPage> {
    return this.open(path, new URLSearchParams(values));
  }

  /** Submits the page's main form with its current values and `changes`. */
  submit(page: AdminPage, changes: FormChanges): Promise<AdminPage> {
    return this.open(page.path, applyChanges(page.$('form[data-editor]').serialize(), changes));
  }

  /** Submits the form of the first submit button whose label contains `label`. */
  pressButton(page: AdminPage, label: string, changes: FormChanges = {}): Promise<AdminPage> {
    const button = page.$(`button:not([type=button]):contains("${label}")`).first();
    assert(button.length > 0, `label must name a button, received "${label}"`);
    const form = button.closest('form');
    const values = applyChanges(form.serialize(), changes);
    const { name, value = '', formaction = '' } = button.attr() ?? {};
    if (name) values.append(name, value);
    return this.open(`${form.attr('action')}${formaction}`, values);
  }

  async edit(path: string, changes: FormChanges): Promise<AdminPage> {
    return this.submit(await this.open(path), changes);
  }
}

/** Adds a staff member and signs them in by emailed code. */
export async function signInEditor(server: TestServer): Promise<EditorClient> {
  const editor = new EditorClient(server);
  const { email } = editor;
  await addStaffMember(server.pool, email, server.clock.now());
  await editor.post('/admin/sign-in', { email });
  const code = String(server.mailer.findLatestCode(email));
  await editor.post('/admin/sign-in/code', { email, code });
  return editor;
}
