import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateEmail, signIn } from '../support/accounts.js';
import { encodeParameter } from '../support/apiOperations.js';
import { malformedValue } from '../support/arbitraries.js';
import { publishItems } from '../support/content.js';
import {
  buildAllergen,
  buildArticle,
  buildFood,
  buildHealthInfo,
  buildRecipe,
  buildTerm,
  buildTip,
} from '../support/contentFactories.js';
import { signInEditor, type EditorClient } from '../support/editorClient.js';
import { buildQuestionRequest } from '../support/records.js';
import { setUpTestServer } from '../support/testServer.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };
/** The inputs that links and buttons send, which no form field reveals. */
const EXTRA_INPUT_NAMES = ['page', 'tab', 'notice', 'color', 'code', 'destination', 'rowCommand'];

const server = await setUpTestServer();
const question = buildQuestionRequest();
const { id } = question;
const food = buildFood({ id });
const parent = await signIn(server);
await parent.api.post('/questions', question);
await publishItems(server, {
  foods: [food],
  recipes: [buildRecipe([food], { id })],
  tips: [buildTip({ id })],
  terms: [buildTerm({ id })],
  articles: [buildArticle({ id })],
  health: [buildHealthInfo('Z91.018')],
  allergens: [buildAllergen({ id: 'soy', conditionCode: 'Z91.018' })],
});

const adminRoutes = server.app.routes
  .filter(({ method, path }) => method !== 'ALL' && path.startsWith('/admin'))
  .map(({ method, path }) => `${method} ${path}`);
const malformedParameter = malformedValue.map(encodeParameter);

function getValidPath(pattern: string): string {
  return pattern
    .replace('allergens/:id', 'allergens/soy')
    .replace('health/:id', 'health/Z91.018')
    .replace(':id', id);
}

function corruptPath(pattern: string): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 5, arbitrary: fc.constant(getValidPath(pattern)) },
    malformedParameter.map((value) => pattern.replace(/:id|\*/, value)),
  );
}

function corruptInputs(validInputs: URLSearchParams): fc.Arbitrary<URLSearchParams> {
  const names = fc.constantFrom(...validInputs.keys(), ...EXTRA_INPUT_NAMES);
  return fc.tuple(names, malformedParameter).map(([name, value]) => {
    const inputs = new URLSearchParams(validInputs);
    inputs.set(name, decodeURIComponent(value));
    return inputs;
  });
}

async function readValidInputs(editor: EditorClient, pattern: string): Promise<URLSearchParams> {
  const { $ } = await editor.open(getValidPath(pattern));
  const inputs = new URLSearchParams($('form').serialize());
  inputs.set('intent', 'publish');
  inputs.set('email', generateEmail());
  return inputs;
}

describe('malformed input to the editor site', () => {
  it.each([...new Set(adminRoutes)])('causes no 5xx in %s', async (route) => {
    const [method, pattern = ''] = route.split(' ');
    const editor = await signInEditor(server);
    let validInputs = await readValidInputs(editor, pattern);

    const property = fc.asyncProperty(corruptPath(pattern), fc.gen(), async (path, generate) => {
      const inputs = generate(corruptInputs, validInputs);

      const response =
        method === 'POST'
          ? await editor.send(path, inputs)
          : await editor.send(`${path}?${inputs}`);

      expect(response.status, await response.text()).toBeLessThan(500);
      // A successful save changes the version that the next form must send.
      if (response.status === 303) validInputs = await readValidInputs(editor, pattern);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
