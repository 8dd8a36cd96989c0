import assert from 'node:assert/strict';
import ts from 'typescript';
import type { Node } from 'web-tree-sitter';
import { assertAmong, captures, read } from './tools';

/** Where the types that cross to Swift as JSON are declared. */
const TYPE_FILES = [
  'device/messages.ts',
  'src/ports/Billing.ts',
  'src/ports/LiveActivity.ts',
  'src/ports/SyncStore.ts',
  'src/types/widgets.ts',
];
const SCALARS: Record<string, string> = {
  Bool: 'boolean',
  Double: 'number',
  Int: 'number',
  String: 'string',
};

/** Each field's type as TypeScript spells it, with "?" if it may be null or absent. */
type Shape = Record<string, string>;

function swiftShape(struct: Node): Shape {
  const fields = struct
    .childForFieldName('body')
    ?.namedChildren.filter(member => member?.type === 'property_declaration')
    .map(member => {
      const [, name, type = ''] = /(\w+): (.*)/.exec(member?.text ?? '') ?? [];
      const spelled = type.replace(/\w+/, word => SCALARS[word] ?? word);
      return [name, spelled.replace(/\[(\w+)\]/, '$1[]')];
    });
  return Object.fromEntries(fields ?? []);
}

function typeScriptShape(
  { members }: ts.InterfaceDeclaration,
  stringUnions: string[],
): Shape {
  const fields = members.filter(ts.isPropertySignature).map(member => {
    const type = member.type?.getText().replace(' | null', '?') ?? '';
    const spelled = stringUnions.includes(type) ? 'string' : type;
    return [member.name.getText(), spelled + (member.questionToken ? '?' : '')];
  });
  return Object.fromEntries(fields);
}

const isCodable = (declaration: Node | null): declaration is Node =>
  /^struct [^{]*(Codable|Encodable|Decodable)/.test(declaration?.text ?? '');

/** Compares each Codable struct with the interface of its name, and returns their number. */
export function checkShapes(swift: Node[]): number {
  const statements = TYPE_FILES.flatMap(
    path =>
      ts.createSourceFile(path, read(path), ts.ScriptTarget.Latest, true)
        .statements,
  );
  const stringUnions = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ type }) => /^[|\s]*'/.test(type.getText()))
    .map(({ name }) => name.text);

  const structs = swift.flatMap(file => file.namedChildren).filter(isCodable);
  for (const struct of structs) {
    const name = struct.childForFieldName('name')?.text ?? '';
    const twin = statements
      .filter(ts.isInterfaceDeclaration)
      .find(declaration => declaration.name.text === name);
    assert(twin, `TypeScript has no interface ${name}.`);
    assert.deepEqual(
      { [name]: swiftShape(struct) },
      { [name]: typeScriptShape(twin, stringUnions) },
    );
  }

  assertAmong(
    captures(read('device/messages.ts'), /'(\w+)'/g),
    swift.flatMap(file => captures(file.text, /"(\w+)"/g)),
    'TypeScript expects a word that Swift never sends',
  );
  return structs.length;
}
