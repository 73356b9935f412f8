import assert from 'node:assert';

import type { TestServer } from './startTestServer';

/** Returns the text of the document's body, with single spaces between its elements. */
function extractText(html: string) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

export async function fetchPageText(client: Pick<TestServer, 'get'>, url: string) {
  return extractText((await client.get(url)).body);
}

/** Loads the page at `path`. Returns a function that submits its form with the hidden fields. */
export async function loadForm(server: TestServer, path: string, action: string) {
  const url = `${path}/${action}`;
  const formHtml = new RegExp(`action="${url}".*?</form>`, 's').exec(
    (await server.get(path)).body,
  )?.[0];
  assert(formHtml, `The page has no form with action ${action}`);

  const hiddenFields = Array.from(
    formHtml.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g),
    ([, name, value]) => [name, value.replaceAll('&quot;', '"')],
  );
  return (fields: Record<string, string> = {}) =>
    server.submitForm(url, { ...Object.fromEntries(hiddenFields), ...fields });
}
