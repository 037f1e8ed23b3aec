/** A Babel plugin that gives Jest what Metro compiles: `require.context()` and `import()`. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      const callee = path.get('callee');
      const { arguments: callArguments } = path.node;
      if (callee.matchesPattern('require.context')) {
        const helperPath = types.stringLiteral(require.resolve('./require-context.js'));
        const options = types.arrayExpression(callArguments);
        path.replaceWith(template.expression.ast`require(${helperPath})(__dirname, ...${options})`);
      } else if (callee.isImport()) {
        path.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${callArguments[0]}))`,
        );
      }
    },
  },
});
