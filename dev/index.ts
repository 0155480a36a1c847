import {AppRegistry} from 'react-native';
import {App} from '../App';
import {loadFonts} from './page/fonts';
import {emulateFontScale} from './page/fontScale';
import {trackSafeAreaInsets} from './page/safeAreaInsets';
import {emulateNativeTextInputs} from './page/textInputBehavior';
import {createPreviewServices} from './previewServices';

const APP_KEY = 'Homestretch';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  trackSafeAreaInsets(query);
  emulateFontScale(query);
  emulateNativeTextInputs();
  const [services] = await Promise.all([createPreviewServices(query), loadFonts()]);

  AppRegistry.registerComponent(APP_KEY, () => App);
  AppRegistry.runApplication(APP_KEY, {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  });
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  console.error(error);
});
