/** The router's own context covers only the entry's project root, and dev/ is a second root. */
export const routeContext = require.context('./app', true, /\.tsx?$/);
