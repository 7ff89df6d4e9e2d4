/** Parses the local modules' Swift and Kotlin. It finds syntax errors, not type errors. */
const assert = require('node:assert/strict');
const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { Language, Parser } = require('web-tree-sitter');

const MODULES_DIRECTORY = path.join(__dirname, '../modules');
const GRAMMAR_NAMES = { '.swift': 'swift', '.kt': 'kotlin' };

function listSourcePaths(extension) {
  return readdirSync(MODULES_DIRECTORY, { recursive: true })
    .filter((sourcePath) => sourcePath.endsWith(extension))
    .filter((sourcePath) => !sourcePath.split(path.sep).includes('build'));
}

function findErrorNodes(node) {
  if (node.isError || node.isMissing) return [node];
  if (!node.hasError) return [];
  // A missing hidden token flags its parent without appearing among the children.
  const childErrorNodes = node.children.flatMap(findErrorNodes);
  return childErrorNodes.length > 0 ? childErrorNodes : [node];
}

function reportSyntaxErrors(parser, sourcePath) {
  const tree = parser.parse(readFileSync(path.join(MODULES_DIRECTORY, sourcePath), 'utf8'));
  for (const { startPosition, text } of findErrorNodes(tree.rootNode)) {
    const location = `modules/${sourcePath}:${startPosition.row + 1}:${startPosition.column + 1}`;
    console.error(`${location}: syntax error at "${text.split('\n')[0]}"`);
    process.exitCode = 1;
  }
}

async function checkNativeSyntax() {
  await Parser.init();
  for (const [extension, grammarName] of Object.entries(GRAMMAR_NAMES)) {
    const sourcePaths = listSourcePaths(extension);
    assert(sourcePaths.length > 0, `No ${extension} file is under ${MODULES_DIRECTORY}`);
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    sourcePaths.forEach((sourcePath) => reportSyntaxErrors(parser, sourcePath));
    console.log(`${grammarName}: parsed ${sourcePaths.length} files`);
  }
}

checkNativeSyntax();
