import {build} from 'vite';

export const PREVIEW_CONFIG = {
  configFile: 'dev/preview/vite.config.mjs',
  base: '/preview/',
  logLevel: 'silent',
};

export default async function buildPreview() {
  await build(PREVIEW_CONFIG);
}
