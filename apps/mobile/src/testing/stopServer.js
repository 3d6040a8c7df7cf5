module.exports = () => globalThis.testServer.dispose();
