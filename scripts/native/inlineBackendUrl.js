/** Babel plugin: replaces `process.env.BACKEND_URL` with the `backendUrl` option. */
module.exports = function inlineBackendUrl({ types }, { backendUrl = '' }) {
  return {
    name: 'inline-backend-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.BACKEND_URL')) {
          path.replaceWith(types.stringLiteral(backendUrl));
        }
      },
    },
  };
};
