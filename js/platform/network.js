import axios from 'axios';

export const httpTransport = axios.getAdapter('xhr');

export function createWebSocket(url) {
  return new WebSocket(url);
}
