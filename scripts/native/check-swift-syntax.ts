import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SWIFT_DIRECTORIES = ['modules/meeting-alarm/ios', 'plugins'];

async function listSwiftFiles(directory: string): Promise<string[]> {
  const names = await readdir(path.join(PROJECT_DIRECTORY, directory), { recursive: true });
  const swiftNames = names.filter((name) => name.endsWith('.swift'));
  assert.ok(swiftNames.length > 0, `Expected Swift files in ${directory}, found none`);
  return swiftNames.map((name) => path.join(directory, name));
}

function findErrorNodes(node: Node): Node[] {
  if (node.isError || node.isMissing) {
    return [node];
  }
  if (!node.hasError) {
    return [];
  }
  const errorNodes = node.children.flatMap(findErrorNodes);
  return errorNodes.length > 0 ? errorNodes : [node];
}

/** Parses every Swift file with tree-sitter. That checks the grammar, not types or API names. */
export async function checkSwiftSyntax(): Promise<void> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm')),
  );

  const fileNames = (await Promise.all(SWIFT_DIRECTORIES.map(listSwiftFiles))).flat();
  const locations: string[] = [];
  for (const fileName of fileNames) {
    const tree = parser.parse(await readFile(path.join(PROJECT_DIRECTORY, fileName), 'utf8'));
    assert.ok(tree, `The parser returned no tree for ${fileName}`);
    for (const { startPosition } of findErrorNodes(tree.rootNode)) {
      locations.push(`${fileName}:${startPosition.row + 1}:${startPosition.column + 1}`);
    }
  }
  assert.ok(locations.length === 0, `Swift syntax errors at ${locations.join(', ')}`);
}
