import fc from 'fast-check';

const SYNTAX = [
  '"',
  ',',
  '\n',
  '\r',
  '\t',
  '\0',
  '{',
  ']',
  '-',
  '9',
  '```',
  '    ',
  '> ',
  '- [ ] ',
  '📅 ',
  'every ',
  '\\',
];

/** The file with a few stretches cut out or overwritten. */
export const damaged = (file: Uint8Array) =>
  fc
    .array(
      fc.tuple(
        fc.noBias(fc.nat(file.length)),
        fc.oneof(fc.nat(12), fc.nat(12), fc.constant(file.length)),
        fc.oneof(
          fc.constantFrom('', ...SYNTAX),
          fc.uint8Array({ maxLength: 2 }),
        ),
      ),
      { minLength: 1, maxLength: 4 },
    )
    .map(edits =>
      edits.reduce(
        (bytes, [at, length, insert]) =>
          Buffer.concat([
            bytes.subarray(0, at),
            Buffer.from(insert),
            bytes.subarray(at + length),
          ]),
        Buffer.from(file),
      ),
    );

/** Valid JSON with one value swapped for any other. */
export function withDamagedValue(json: string) {
  let count = 0;
  JSON.parse(json, () => count++);
  const odd = fc.constantFrom(
    -1,
    1e300,
    '',
    ' ',
    '__proto__',
    '\ud800',
    'x'.repeat(2001),
  );
  return fc
    .tuple(
      fc.noBias(fc.nat(count - 1)),
      fc.oneof(odd, fc.jsonValue({ maxDepth: 2 })),
    )
    .map(([target, swapped]) => {
      let at = 0;
      return JSON.stringify(
        JSON.parse(json, (_, value) => (at++ === target ? swapped : value)),
      );
    });
}
