import {createWebSocket, httpTransport} from '../network';

jest.mock('axios', () => ({getAdapter: name => ({name})}));

test('requests use XMLHttpRequest', () => {
  expect(httpTransport).toEqual({name: 'xhr'});
});

test('createWebSocket opens the URL', () => {
  global.WebSocket = jest.fn();

  createWebSocket('wss://api.example.com/sync/events');

  expect(global.WebSocket).toHaveBeenCalledWith('wss://api.example.com/sync/events');
});
