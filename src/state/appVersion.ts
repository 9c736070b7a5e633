import manifest from '../../app.json';

export const APP_VERSION: string = manifest.version;
