// Walks every documented route with input that is broken in one way at a time.
import cloneDeep from 'lodash/cloneDeep.js';
import once from 'lodash/once.js';
import set from 'lodash/set.js';
import {
  createFullWorld,
  createWorld,
  documentedRoutes,
  SAMPLED_ROUTES,
  sampleOf,
} from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const documented = once(() => documentedRoutes(server));
const fullWorld = once(() => createFullWorld(server));

const OF_EACH_TYPE = ['text', 7, true, [7], { key: 7 }];
const UNSTORABLE = ['a\0b', 'half \ud83d'];
const UNREADABLE_BODIES = [
  '{"text": ',
  '"text"',
  'null',
  '[]',
  '['.repeat(50000) + ']'.repeat(50000),
];
const BAD_CURSORS = [{}, [null], ['\0'], ['\0', '\0'], ['\0', '\0', '\0']].map(keys =>
  Buffer.from(JSON.stringify(keys)).toString('base64url'),
);

const typeOf = value => (Array.isArray(value) ? 'array' : typeof value);

/** Every field at every depth, as [path, value]. */
const fieldsOf = (value, path = []) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    [[...path, key], inner],
    ...fieldsOf(inner, [...path, key]),
  ]);

const withField = (body, path, value) => ({ body: set(cloneDeep(body), path, value) });

const brokenBodies = body => [
  ...UNREADABLE_BODIES.map(rawBody => ({ rawBody })),
  withField(body, ['key\0'], 1),
  ...fieldsOf(body).flatMap(([path, value]) =>
    [
      ...OF_EACH_TYPE.filter(wrong => typeOf(wrong) !== typeOf(value)),
      ...(typeof value === 'string' ? [...UNSTORABLE, 'x'.repeat(20000)] : []),
    ].map(wrong => withField(body, path, wrong)),
  ),
];

function brokenParameter({ name, in: place }, { params }) {
  if (place === 'path') {
    return ['a%00b', '%E0%A4%A'].map(value => ({ params: { ...params, [name]: value } }));
  }
  return [
    `${name}=a%00b`,
    `${name}=1&${name}=2`,
    ...(name === 'cursor' ? BAD_CURSORS.map(cursor => ({ cursor })) : []),
  ].map(query => ({ query }));
}

const refusal = status => ({
  status,
  body: { code: expect.any(String), message: expect.any(String) },
});

test.each(SAMPLED_ROUTES)('%s explains what it cannot accept', async route => {
  const world = await (route.startsWith('GET') ? fullWorld() : createWorld(server));
  const sample = await sampleOf(route, world);
  const { parameters, requestBody } = (await documented())[route];
  expect(Boolean(sample.body ?? sample.file)).toBe(Boolean(requestBody));
  const outcomeOf = async change => ({
    sent: JSON.stringify(change).slice(0, 500),
    ...(await sample.send(change)),
  });

  const broken = [
    ...parameters.flatMap(parameter => brokenParameter(parameter, sample)),
    ...(sample.body ? brokenBodies(sample.body) : []),
    ...(sample.file ? [{ rawBody: '{}' }, { file: Buffer.from([0, 1, 2]) }] : []),
  ];
  for (const change of broken) expect(await outcomeOf(change)).toMatchObject(refusal(400));

  if (sample.body) {
    const oversized = withField(sample.body, ['padding'], 'x'.repeat(2 ** 20));
    expect(await outcomeOf(oversized)).toMatchObject(refusal(413));
  }
  if (sample.file) {
    expect(await sample.send({ file: Buffer.alloc(21 * 2 ** 20) })).toMatchObject(refusal(413));
  }

  // Last, because null clears an optional field and so may succeed.
  for (const [path] of fieldsOf(sample.body)) {
    expect(await outcomeOf(withField(sample.body, path, null))).not.toMatchObject({ status: 500 });
  }
});
