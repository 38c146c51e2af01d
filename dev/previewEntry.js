// The entry point of the browser preview: a fake for every native adapter.
import {AppRegistry} from 'react-native';
import {App} from '../js/App';
import {createPreviewPlatform} from './createPreviewPlatform';
import {emulateFontScale} from './emulateFontScale';
import {forwardBrowserEvents} from './forwardBrowserEvents';
import {loadPreviewFonts} from './loadPreviewFonts';

const config = {apiUrl: `${location.origin}/api`};
const {platform, FakeDialogs} = createPreviewPlatform(config);

function Root() {
  return (
    <App platform={platform} config={config}>
      <FakeDialogs />
    </App>
  );
}

// End-to-end tests, and developers at the console, control the fakes and the text size through these globals.
window.platform = platform;
window.emulateFontScale = emulateFontScale;

forwardBrowserEvents(platform);
AppRegistry.registerComponent('Preview', () => Root);
loadPreviewFonts().then(() => AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root')}));
