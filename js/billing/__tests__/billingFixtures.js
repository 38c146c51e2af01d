export const BUY_LABEL = 'Buy Pro · £4.99 a month';

export function createClients(clientCount) {
  return Array.from({length: clientCount}, (_, index) => ({name: `Client ${index + 1}`}));
}
