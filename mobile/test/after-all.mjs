export default () => globalThis.server.stop();
