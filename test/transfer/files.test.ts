import fc from 'fast-check';
import { zipSync } from 'fflate';
import { recordKinds } from '../../src/db/recordKinds';
import {
  importDrafts,
  IMPORTED_KINDS,
} from '../../src/services/transfer/importDrafts';
import { openFile } from '../../src/services/transfer/openFile';
import { UserError } from '../../src/types/errors';
import { TestClock } from '../support/TestClock';
import { damaged, withDamagedValue } from './damage';
import {
  bytesOf,
  read,
  SAMPLE_FILES,
  TICKTICK_ROWS,
  tickTickCsv,
  TODOIST_ROWS,
  todoistCsv,
} from './fixtures';

const clock = new TestClock();

describe.each(Object.entries(SAMPLE_FILES))(
  '%s reads the same',
  (name, clean) => {
    test.each([
      ['with a byte-order mark', `\ufeff${clean}`],
      ['as UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
      ['with Windows line ends', clean.replace(/\r?\n/g, '\r\n')],
      ['with old Mac line ends', clean.replace(/\r?\n/g, '\r')],
      ['with accents apart', clean.normalize('NFD')],
      ['with blank lines around it', `\n \n${clean}\n\n \n`],
      ['zipped', zipSync({ [name]: bytesOf(clean) })],
    ])('%s', (_, saved) => {
      expect(read(saved, name)).toEqual(read(clean, name));
    });

    test('under another extension', () => {
      expect(read(clean, name.replace(/\w+$/, 'txt'))).toEqual(
        read(clean, name),
      );
    });
  },
);

describe.each([
  ['Todoist', config => todoistCsv(TODOIST_ROWS, config)],
  ['TickTick', config => tickTickCsv(TICKTICK_ROWS, config)],
])('a %s table reads the same', (_app, write) => {
  const clean = write({});
  test.each([
    ['with semicolons', `sep=;\n${write({ delimiter: ';' })}`],
    ['with tabs', write({ delimiter: '\t' })],
    ['under a title', `My "tasks, exported\n,,\n${clean}`],
    ['with empty rows', `${clean}\n,,,\n\n`],
    ['in a code fence', `\`\`\`csv\n${clean}\n\`\`\``],
    [
      'in another case',
      clean
        .replace(
          /TYPE|CONTENT|List Name|NOTE/g,
          word => ` ${word.toLowerCase()} `,
        )
        .replace(/^task/gm, 'Task'),
    ],
  ])('%s', (_, saved) => {
    expect(read(saved)).toEqual(read(clean));
  });
});

/** A ZIP whose one entry claims that size, in its own header and in the directory. */
function zipClaiming(size: number, actual = 1000) {
  const zip = Buffer.from(
    zipSync({
      'a.csv': [new Uint8Array(actual), { level: size > 1e6 ? 0 : 6 }],
    }),
  );
  zip.writeUInt32LE(size, 22);
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['an empty file', 'a.csv', () => ' \n', /is empty/],
  [
    'a picture',
    'a.png',
    () => new Uint8Array([0x89, 0x50, 0x4e, 0x47]),
    /isn’t text/,
  ],
  [
    'an old Windows encoding',
    'a.csv',
    () => Buffer.from(SAMPLE_FILES['Garden.csv'], 'latin1'),
    /CSV UTF-8/,
  ],
  ['rich text', 'a.txt', () => '{\\rtf1 Twine}', /kind of file/],
  [
    'another app’s table',
    'a.csv',
    () => 'Task,Due\nSow,',
    /doesn’t have the columns/,
  ],
  [
    'a table with a column gone',
    'a.csv',
    () => 'TYPE,PRIORITY,INDENT\ntask,4,1',
    /no “CONTENT” column/,
  ],
  [
    'a backup with no rows',
    'a.csv',
    () => tickTickCsv([]),
    /TickTick file has no projects, tasks or notes/,
  ],
  [
    'another app’s JSON',
    'a.json',
    () => '[{"cards":[]}]',
    /app that Furrow doesn’t know/,
  ],
  [
    'cut-off JSON',
    'a.txt',
    () => SAMPLE_FILES['backup.json'].slice(0, 200),
    /cut off/,
  ],
  ['only code', 'a.md', () => '# A\n```\n- [ ] a\n```', /no tasks/],
  [
    'a spreadsheet',
    'a.xlsx',
    () => zipSync({ 'a.xml': bytesOf('<a/>'), 'b.xml': bytesOf('<b/>') }),
    /save it as CSV/,
  ],
  ['a cut-off ZIP', 'a.zip', () => zipClaiming(1).subarray(0, 99), /cut off/],
  [
    'a ZIP that expands too far',
    'a.zip',
    () => zipClaiming(101 * 2 ** 20, 110_000),
    /unzipped.*over 100 MB/,
  ],
  [
    'a ZIP that understates its size',
    'a.zip',
    () => zipClaiming(120),
    /damaged/,
  ],
  [
    'a ZIP that overstates its size',
    'a.zip',
    () => zipClaiming(9000),
    /damaged/,
  ],
  [
    'too many rows',
    'a.csv',
    () => `TYPE,CONTENT\n${'task,a\n'.repeat(500_001)}`,
    /over 500,000/,
  ],
  [
    'one endless line',
    'a.md',
    () => 'a'.repeat(5_000_002),
    /5 million characters/,
  ],
  ['too many lines', 'a.md', () => '- [ ] a\n'.repeat(500_001), /over 500,000/],
  [
    'too many records',
    'a.json',
    () => `[${'{"id":1},'.repeat(500_001)}1]`,
    /over 500,000/,
  ],
  ['deep JSON', 'a.json', () => '{"a":'.repeat(100_000), /too deeply/],
  ['deep lists', 'a.md', () => `${'- '.repeat(100_000)}[ ] a`, /too deeply/],
  ['deep quotes', 'a.md', () => `${'>'.repeat(100_000)} - [ ] a`, /too deeply/],
  [
    'much text deep down',
    'a.md',
    () => `${'> '.repeat(150)}${'a'.repeat(500_000)}`,
    /too deeply/,
  ],
])('%s is refused with its cause', (_, name, content, message) => {
  expect(() => read(content(), name)).toThrow(message);
});

test('a file over 100 MB is refused unread', async () => {
  const file = { name: 'a.csv', size: 101 * 2 ** 20, read: jest.fn() };
  await expect(openFile(file, clock)).rejects.toThrow('over 100 MB');
  expect(file.read).not.toHaveBeenCalled();
});

test.each([
  ...Object.entries(SAMPLE_FILES).map(([name, text]) => [
    name,
    damaged(bytesOf(text)),
  ]),
  [
    'a.zip',
    damaged(
      zipSync({
        'a.csv': bytesOf(todoistCsv(TODOIST_ROWS)),
        'b.csv': bytesOf(todoistCsv([])),
      }),
    ),
  ],
  ['values.json', withDamagedValue(SAMPLE_FILES['backup.json'])],
])(
  'however %s is damaged, it gives valid records or a message',
  (name, files) => {
    fc.assert(
      fc.property(files, content => {
        let imported;
        try {
          imported = read(content, name);
        } catch (error) {
          expect(error).toBeInstanceOf(UserError);
          return;
        }
        const drafts = importDrafts(imported, clock, 0);
        const ids = IMPORTED_KINDS.flatMap(kind =>
          [...drafts[kind]()].map(
            draft =>
              recordKinds[kind].schema.parse({
                ...draft,
                updatedAt: 0,
                writerId: 'w',
              }).id,
          ),
        );
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { numRuns: 300 },
    );
  },
);

test('a letter under half a million accents is read whole', () => {
  const { projects } = read(
    `- [ ] Sow\n  a${'\u0301\u0316'.repeat(250_000)}`,
    'Garden.md',
  );
  expect(JSON.stringify(projects).match(/\u0316/g)).toHaveLength(250_000);
});
