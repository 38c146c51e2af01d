import {captureScreen} from '../support/captureScreen';
import {getButton, test} from '../support/fixtures';

const CLIENTS = [{name: 'Mara Vint'}, {name: 'Zoë Laurent'}, {name: 'Priya Nair'}];

test('settings', async ({page, signIn}) => {
  await signIn({clients: CLIENTS});
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings');

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-account');
});
