/** The route files, gathered by the bundler. */
export const routes = require.context('./app', true, /\.tsx$/);
