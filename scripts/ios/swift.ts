import assert from 'node:assert/strict';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { parseLink } from '../../src/domain/links';
import { WIDGET_COLORS } from './catalogs';
import { checkShapes } from './shapes';
import { assertAmong, captures, read, swiftFiles } from './tools';

const GRAMMAR = 'node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm';

function faultyLine(node: Node): number {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? faultyLine(child) : node.startPosition.row + 1;
}

export async function checkSwift(): Promise<string> {
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(GRAMMAR));
  const files = swiftFiles().map(path => {
    const root = parser.parse(read(path))?.rootNode;
    assert(root, `${path} could not be parsed.`);
    assert(!root.hasError, `Syntax error at ${path}:${faultyLine(root)}`);
    return root;
  });

  const source = files.map(file => file.text).join();
  const links = captures(source, /"(furrow:.*?)"/g);
  assertAmong(
    links,
    links.filter(link => parseLink(link.replace('\\(id)', 'id'))),
    'The app does not know the link',
  );
  assertAmong(
    captures(source, /\bColor\("(\w+)"\)/g),
    WIDGET_COLORS,
    'The widgets’ catalog has no colour',
  );
  return `${files.length} files parse, and ${checkShapes(files)} structs match their TypeScript types`;
}
