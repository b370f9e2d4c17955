/** A WebSocket whose server side is driven by the test. It stays in its connecting state until `emitOpen`. */
export function createFakeSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen() {},
    onclose() {},
    onmessage(_event: { data: string }) {},
  };

  return {
    createWebSocket: jest.fn((_url: string) => socket as unknown as WebSocket),
    listSentPayloads: () =>
      socket.send.mock.calls.map(([payload]) => (typeof payload === 'string' ? JSON.parse(payload) : payload)),
    emitOpen: () => socket.onopen(),
    emitClose: () => socket.onclose(),
    emitMessage: (message: object) => socket.onmessage({ data: JSON.stringify(message) }),
  };
}
