import { deburr } from 'es-toolkit/string';
import fc from 'fast-check';
import { newId } from '../../src/domain/ids';
import { fold } from '../../src/domain/text';
import { countSteps } from '../support/sqlite';
import { TestDevice } from '../support/TestDevice';

const textOf = runs => runs.map(run => run.text).join('');
const marked = runs => runs.filter(run => run.marked).map(run => run.text);
const find = async ({ app }, query) => (await app.search.find(query, 30)).items;
const addNote = ({ app }, body, projectId = null) =>
  app.notes.save(
    { id: newId(), projectId, todoId: null },
    { title: 'Jotting', body },
    null,
  );

const DECOMPOSED = 'Résumé again'.normalize('NFD');
const TITLES = [
  'Résumé',
  DECOMPOSED,
  'Łódź',
  '博士论文计划',
  'Straße',
  'ΟΔΟΣ',
  'İstanbul',
  '한국어 공부',
  'Mum’s gift',
  '50% off',
  'a_b',
  'Say "hi" OR bye*',
  'C++ 🌱',
];

describe('words', () => {
  let device;
  beforeAll(async () => {
    device = await TestDevice.start();
    await device.addProject('Zzz', TITLES);
  });

  test.each(
    [
      ['resume', 'Résumé', DECOMPOSED],
      ['RÉSUMÉ', 'Résumé', DECOMPOSED],
      ['gai sum', DECOMPOSED],
      ['lodz', 'Łódź'],
      ['文', '博士论文计划'],
      ['论文计', '博士论文计划'],
      ['strasse', 'Straße'],
      ['οδός', 'ΟΔΟΣ'],
      ['istanbul', 'İstanbul'],
      ['국어', '한국어 공부'],
      ["mum's", 'Mum’s gift'],
      ['%', '50% off'],
      ['_', 'a_b'],
      ['"hi" OR bye*', 'Say "hi" OR bye*'],
      ['c++', 'C++ 🌱'],
      ['🌱', 'C++ 🌱'],
      ['resume OR lodz'],
      ['title:lodz'],
      ["'; drop table todos; --"],
      ['lod\0z', 'Łódź'],
      ['   '],
    ].map(([query, ...titles]) => [query, titles]),
  )('%j finds %j', async (query, titles) => {
    expect(
      (await find(device, query)).map(result => textOf(result.title)).sort(),
    ).toEqual([...titles].sort());
  });
});

test('every kind is found, archived too, and nothing deleted', async () => {
  const device = await TestDevice.start();
  const { projects, steps, resources, trash } = device.app;
  const { projectId, todoIds } = await device.addProject('Barley field', [
    'Sow barley',
  ]);
  await steps.add(todoIds[0], 'Buy barley');
  await addNote(device, 'About barley', projectId);
  await resources.add(projectId, {
    title: 'Prices',
    kind: 'link',
    value: 'https://example.com/barley',
  });
  await projects.update(projectId, { status: 'archived' });
  const results = await find(device, 'arle');
  expect(results.map(result => result.kind)).toEqual([
    'project',
    'step',
    'todo',
    'resource',
    'note',
  ]);
  expect(
    results.every(result => result.archived && result.projectId === projectId),
  ).toBe(true);

  await trash.remove('project', projectId);
  expect(await find(device, 'arle')).toEqual([]);
  await trash.restore('project', projectId);
  expect(await find(device, 'arle')).toHaveLength(5);
});

test.each([
  'plain words ',
  'Größe ',
  'é '.normalize('NFD'),
  '한국어 ',
  '🌱 ',
  'ß e\u0301 ',
])('the snippet marks a match deep in %j', async filler => {
  const device = await TestDevice.start();
  await addNote(
    device,
    `${filler.repeat(3000)}the Néedle here ${filler.repeat(100)}`,
  );
  const [{ snippet }] = await find(device, 'needle');
  expect(marked(snippet)).toEqual(['Néedle']);
  expect(textOf(snippet).length).toBeLessThan(200);
});

test('any part of any word finds its note', async () => {
  const device = await TestDevice.start();
  const text = fc.string({ unit: 'grapheme' });
  const part = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .filter(word => /\p{L}/u.test(word));
  await fc.assert(
    fc.asyncProperty(text, part, text, async (before, query, after) => {
      const {
        parts: [{ id }],
      } = await addNote(device, before + query + after);
      expect(await find(device, query)).toMatchObject([{ id }]);
      await device.app.trash.remove('note', id);
    }),
  );
});

test('the contents of a deleted project take no room on a page of results', async () => {
  const device = await TestDevice.start();
  const { todoIds } = await device.addProject('Live', ['Sow barley']);
  const deleted = await device.addProject('Deleted', Array(40).fill('Barley'));
  await device.app.trash.remove('project', deleted.projectId);
  for (const query of ['barley', 'ba']) {
    expect(await find(device, query)).toMatchObject([{ id: todoIds[0] }]);
  }
});

describe('a short word among 2,500 todos', () => {
  let device;
  beforeAll(async () => {
    device = await TestDevice.start();
    await device.addProject('Zzz', ['论文', ...Array(2500).fill('Sow barley')]);
  });

  test.each([
    ['文', 1],
    ['龘', 0],
    ['qx', 0],
    ['w', 30],
  ])('%j has %d results', async (query, resultCount) => {
    expect(await find(device, query)).toHaveLength(resultCount);
  });

  test('is found without a scan if it is rare', async () => {
    const stepCount = await countSteps(device.sqlite, () => find(device, '文'));
    expect(stepCount).toBeLessThan(2500);
  });
});

test('folding equals deburring the whole text, for every BMP character', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) =>
    String.fromCharCode(code),
  );
  const mismatches = characters.filter(
    character =>
      fold(character) !== deburr(character.normalize('NFD')).toUpperCase(),
  );
  expect(mismatches).toEqual(['’']);
});
