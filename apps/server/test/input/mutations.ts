import { getFieldValues } from './fieldValues';
import { setHeaders } from './requestBuilder';

const WRONG_JSON_TYPES = { invalid: [[[{}]]], extreme: [undefined, null, true, { toString: 1 }] };
const INVALID_PERCENT_ENCODINGS = ['%', '%zz', '%c3%28', '%ed%a0%80'];
const OVERSIZED_BODY = Buffer.alloc(30 * 1024 * 1024, 'a');
const INVALID_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(30_000),
];
const OTHER_CONTENT_TYPES = ['text/plain', 'application/json', 'multipart/form-data', ';'];

/** A mutation is `{name, isInvalid, mutateRequest}`. The server must refuse an invalid one. */
function createMutations(location, { invalid = [], extreme = [] }, setValue) {
  return [...invalid, ...extreme].map((value, index) => ({
    name: `${location} = ${JSON.stringify(value)?.slice(0, 200)}`,
    isInvalid: index < invalid.length,
    mutateRequest: (request) => setValue(request, value),
  }));
}

function encodeUrlValue(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

function listPathMutations(pattern, { name, schema }) {
  const segmentIndex = pattern.split('/').indexOf(`:${name}`);
  const { invalid, extreme } = getFieldValues(name, schema);
  const segments = {
    invalid: [...invalid.map(encodeUrlValue), ...INVALID_PERCENT_ENCODINGS],
    extreme: extreme.map(encodeUrlValue),
  };
  return createMutations(`path ${name}`, segments, (request, segment) => {
    const { pathname, search } = new URL(request.url, 'http://localhost');
    return { ...request, url: pathname.split('/').with(segmentIndex, segment).join('/') + search };
  });
}

function listQueryMutations(_pattern, { name, schema }) {
  const { invalid, extreme } = getFieldValues(name, schema);
  const values = {
    invalid: [...invalid.map(encodeUrlValue), `1&${name}=2`],
    extreme: [...extreme.map(encodeUrlValue), ...INVALID_PERCENT_ENCODINGS],
  };
  return createMutations(`query ${name}`, values, (request, value) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    searchParams.delete(name);
    return { ...request, url: `${pathname}?${name}=${value}&${searchParams}` };
  });
}

function listHeaderMutations(_pattern, { name }) {
  const values = { extreme: ['', 'ÿ %_\\', 'a'.repeat(10_000)] };
  return createMutations(`header ${name}`, values, (request, value) =>
    setHeaders(request, { [name]: value }),
  );
}

/** Returns the path and schema of every field of `schema`, including nested ones. */
function listFields(schema, parentPath = []) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return [
    ...children.flatMap(([key, childSchema]) => {
      const path = [...parentPath, key];
      return [{ path, schema: childSchema }, ...listFields(childSchema, path)];
    }),
    ...variants.flatMap((variant) => listFields(variant, parentPath)),
  ];
}

function setField(container, [key, ...childPath], value) {
  const child = childPath.length > 0 ? setField(container?.[key], childPath, value) : value;
  return key === 0 ? [child] : { ...container, [key]: child };
}

function listFieldMutations({ path, schema }) {
  return [getFieldValues(path.at(-1), schema), WRONG_JSON_TYPES].flatMap((values) =>
    createMutations(`body ${path.join('.')}`, values, (request, value) => ({
      ...request,
      payload: setField(request.payload, path, value),
    })),
  );
}

function serializePayload({ payload }) {
  return Buffer.isBuffer(payload) ? payload : Buffer.from(JSON.stringify(payload));
}

function setRawBody(request, payload) {
  return {
    ...request,
    payload,
    headers: { 'content-type': 'application/json', ...request.headers },
  };
}

const WHOLE_BODY_MUTATIONS = [
  ...createMutations('body', { invalid: INVALID_BODIES }, setRawBody),
  ...createMutations('body size', { invalid: [OVERSIZED_BODY.length] }, (request) =>
    setRawBody(request, OVERSIZED_BODY),
  ),
  ...createMutations('body fraction', { invalid: [0.1, 0.5] }, (request, fraction) => {
    const body = serializePayload(request);
    return setRawBody(request, body.subarray(0, body.length * fraction));
  }),
  ...createMutations('content type', { extreme: OTHER_CONTENT_TYPES }, (request, contentType) =>
    setHeaders({ ...request, payload: serializePayload(request) }, { 'content-type': contentType }),
  ),
];

const PARAMETER_MUTATORS = {
  header: listHeaderMutations,
  path: listPathMutations,
  query: listQueryMutations,
};

/** Lists the changes to `validRequest`, one field at a time, for its route's OpenAPI operation. */
export function listMutations({ pattern, operation }, validRequest) {
  const bodySchema = operation.requestBody?.content['application/json'].schema ?? {};
  return [
    ...(operation.parameters ?? []).flatMap((parameter) =>
      PARAMETER_MUTATORS[parameter.in](pattern, parameter),
    ),
    ...listFields(bodySchema).flatMap(listFieldMutations),
    ...(validRequest.payload ? WHOLE_BODY_MUTATIONS : []),
  ];
}
