const { readFileSync } = require('node:fs');
const Parser = require('tree-sitter');
const swiftGrammar = require('tree-sitter-swift');

function findFirstError(node) {
  const invalidChild = node.children.find(child => child.hasError);
  return invalidChild ? findFirstError(invalidChild) : node;
}

const parser = new Parser();
parser.setLanguage(swiftGrammar);

for (const filePath of process.argv.slice(2)) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    console.error(`${filePath}:${findFirstError(rootNode).startPosition.row + 1}: syntax error`);
    process.exitCode = 1;
  }
}
