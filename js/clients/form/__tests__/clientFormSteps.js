import {pressButton, renderApp} from '../../../../dev/testing/renderApp';

export const CLIENT_ID = '00000000-0000-4000-8000-000000000001';

export async function openEditClient(fields) {
  const app = await renderApp({clients: [{id: CLIENT_ID, name: 'Mara Vint', ...fields}]});
  await pressButton(/^Mara Vint/);
  await pressButton('Edit client');
  return app;
}
