/** Every screen. Those that the first script lacks are bundled with this file. */
export const screenTable = require.context('../..', true, /^\.\/app\/.*\.tsx$/);
