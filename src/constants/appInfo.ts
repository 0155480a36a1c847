import app from '../../app.json';
import manifest from '../../package.json';

export const APP_NAME = app.displayName;
export const APP_VERSION = manifest.version;
