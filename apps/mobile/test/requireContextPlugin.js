const implementationPath = require.resolve('./requireContext');

/** A Babel plugin that replaces `require.context`, which Metro provides and Jest lacks. */
module.exports = function createRequireContextPlugin({ template, types }) {
  return {
    visitor: {
      CallExpression(call) {
        if (call.get('callee').matchesPattern('require.context')) {
          const modulePath = types.stringLiteral(implementationPath);
          const [directory] = call.node.arguments;
          call.replaceWith(
            template.expression.ast`require(${modulePath})(__dirname, ${directory})`,
          );
        }
      },
    },
  };
};
