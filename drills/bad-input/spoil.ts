import { randomUUID } from 'node:crypto';
import { BAD_BODIES, BAD_FILES, BAD_JSON, BAD_TEXTS } from './values';

const MARK = 'the place of the bad value';

/** A value that the OpenAPI schema accepts. `known` has values by name, where the schema cannot say enough. */
function exampleOf(schema, known, name = '') {
  if (name in known) return known[name];
  const [first] = schema.anyOf ?? schema.oneOf ?? [];
  if (first) return exampleOf(first, known);
  if (schema.enum) return schema.enum[0];
  if (schema.properties) {
    const members = Object.entries(schema.properties).map(([key, inner]) => [
      key,
      exampleOf(inner, known, key),
    ]);
    return Object.fromEntries(members);
  }
  if (schema.type === 'array') return [exampleOf(schema.items, known)];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date-time') return new Date().toISOString();
  return { string: 'example1', integer: 1, number: 1, boolean: false }[schema.type];
}

/** The server fetches a `url`, and takes a bare word for a host. So bad text goes after the good address. */
const beneath = (url: string) => `${url}/`;

function* marked(value) {
  for (const [key, inner] of Object.entries(value && typeof value === 'object' ? value : {})) {
    for (const change of [MARK, ...marked(inner)])
      yield Object.assign(structuredClone(value), { [key]: change });
  }
}

/** The value as JSON, once for each of its fields at any depth and each bad value. */
export function* spoilt(value) {
  for (const variant of marked(value)) {
    const json = JSON.stringify(variant);
    const start = variant.url === MARK ? beneath(value.url) : '';
    for (const bad of BAD_JSON) yield json.replace(`"${MARK}"`, () => bad.replace(/^"/, `"${start}`));
  }
}

/** Each is `{address, body?, ...headers}`. Last comes the good request that they were made from. */
export function* requestsFor({ path, method, parameters = [], requestBody }, scene) {
  const { known, id, goodFile } = scene.valuesFor(path);
  const valueOf = ({ name, schema }) =>
    String(name === 'id' || name === 'projectId' ? id : exampleOf(schema, known, name));
  const good = Object.fromEntries(
    parameters
      .filter((each) => each.required || each.name === 'authorId')
      .map((each) => [each.name, encodeURIComponent(valueOf(each))]),
  );
  const addressWith = (values) =>
    path.replace(/\{(\w+)\}/g, (_, name) => values[name]) +
    `?${Object.entries(values)
      .map((pair) => pair.join('='))
      .join('&')}`;

  const json = requestBody?.content['application/json']?.schema;
  const example = json && exampleOf(json, known);
  // Optional ids that the scene has no value for are spoilt, but are otherwise left out.
  const clean = (source) => source?.replace(/"(clientId|threadId|newsId|projectId)":null/g, '"unused":0');
  const address = addressWith(good);

  for (const { name } of parameters) {
    const raw = ['%', '%ff', '%ed%a0%80', `a&${name}=b`, `&${name}[x]=1`];
    const start = name === 'url' ? encodeURIComponent(beneath(known.url)) : '';
    for (const bad of [...BAD_TEXTS.map(encodeURIComponent), ...raw])
      yield { address: addressWith({ ...good, [name]: start + bad }), body: clean(JSON.stringify(example)) };
  }
  for (const body of spoilt(example)) yield { address, body: clean(body) };
  if (method !== 'get') for (const bad of BAD_BODIES) yield { address, ...bad };
  const takesFile = Boolean(requestBody?.content['multipart/form-data']);
  for (const file of takesFile ? BAD_FILES : []) yield { address, body: formWith(file) };
  yield { address, body: takesFile ? formWith(goodFile) : clean(JSON.stringify(example)) };
}

function formWith(file) {
  const form = new FormData();
  form.append('file', new Blob([file]), '../a\r\n.png');
  return form;
}
