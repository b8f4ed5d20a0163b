import { createLiveSocket } from './liveSocket';

const onMessage = jest.fn();
const onDisconnect = jest.fn();
let sockets;
let liveSocket;

class StubWebSocket {
  static OPEN = 1;
  static CLOSING = 2;
  readyState = StubWebSocket.OPEN;
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function receiveMessage(type) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
}

function failConnections(failureCount) {
  for (let failureIndex = 0; failureIndex < failureCount; failureIndex += 1) {
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = StubWebSocket;
  sockets = [];
  liveSocket = createLiveSocket({
    apiUrl: 'https://api.example.com/',
    token: 'jwt',
    onMessage,
    onDisconnect,
  });
  liveSocket.openSocket();
});

it('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"jwt","tour_ids":[]}');
});

it('does not reply to a heartbeat on a closing socket', () => {
  sockets[0].readyState = WebSocket.CLOSING;

  receiveMessage('heartbeat');

  expect(sockets[0].send).not.toHaveBeenCalled();
});

it('is not connected before the server’s first message', () => {
  sockets[0].onopen();

  expect(liveSocket.isConnected()).toBe(false);
});

it('passes parsed messages to onMessage', () => {
  receiveMessage('ready');

  expect(onMessage).toHaveBeenCalledWith({ type: 'ready' });
});

it('reports a lost connection once, however many attempts then fail', () => {
  receiveMessage('ready');

  failConnections(3);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('waits at least 4 s after the fourth failure', () => {
  failConnections(3);

  sockets.at(-1).onclose();
  jest.advanceTimersByTime(3999);

  expect(sockets).toHaveLength(4);
});

it('reconnects within 1 s again after a successful connection', () => {
  failConnections(3);
  receiveMessage('ready');

  sockets.at(-1).onclose();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(5);
});

it('replaces a socket that receives no message for 45 s', () => {
  receiveMessage('ready');

  jest.advanceTimersByTime(46_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', () => {
  jest.advanceTimersByTime(40_000);
  receiveMessage('heartbeat');
  jest.advanceTimersByTime(40_000);

  expect(liveSocket.isConnected()).toBe(true);
});

it('does not reconnect after closeSocket', () => {
  sockets[0].onclose();

  liveSocket.closeSocket();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
