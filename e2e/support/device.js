// Controls of a simulated phone. `page` is a result of the `openApp` fixture.
import {expect} from '@playwright/test';

import {PREVIEW_CONFIG} from './buildPreview';

const networksByContext = new WeakMap();

function isServerUrl(url) {
  return url.protocol === 'http:' && !url.pathname.startsWith(PREVIEW_CONFIG.base);
}

// `context.setOffline` would also block the preview's own files, and with them a cold start.
export async function installNetworkSwitch(context) {
  const network = {isOnline: true, isSocketAuthenticated: false, sockets: []};
  networksByContext.set(context, network);
  await context.routeWebSocket(/\/ws$/, async socket => {
    if (network.isOnline) {
      const serverSocket = socket.connectToServer();
      serverSocket.onMessage(text => {
        socket.send(text);
        network.isSocketAuthenticated ||= JSON.parse(text).type === 'auth:success';
      });
      network.sockets.push(socket, serverSocket);
    } else {
      await socket.close();
    }
  });
}

/** Resolves once the device's first socket receives events, which can be after its screen loads. */
export function waitForSocket(page) {
  const network = networksByContext.get(page.context());
  return expect.poll(() => network.isSocketAuthenticated).toBe(true);
}

/** Blocks HTTP, closes the WebSocket and reports the change to the app. Outlasts `launchApp`. */
export async function goOffline(page) {
  const network = networksByContext.get(page.context());
  network.isOnline = false;
  await page.context().route(isServerUrl, route => route.abort('internetdisconnected'));
  await page.evaluate(() => window.lapelDevice.setIsOnline(false));
  await Promise.all(network.sockets.splice(0).map(socket => socket.close()));
}

export async function goOnline(page) {
  networksByContext.get(page.context()).isOnline = true;
  await page.context().unroute(isServerUrl);
  await page.evaluate(() => window.lapelDevice.setIsOnline(true));
}

/** Cold-starts the app with the device's stored data, from a link to `path` if that is given. */
export async function launchApp(page, {path} = {}) {
  const search = path ? `?${new URLSearchParams({link: `lapel://${path}`})}` : '';
  await page.goto(PREVIEW_CONFIG.base + search);
}

/** Delivers `url` to the running app. */
export function openLink(page, url) {
  return page.evaluate(link => window.lapelDevice.openLink(link), url);
}

export function getDeviceLog(page) {
  return page.evaluate(() => window.lapelDevice.log);
}

/** Shows the pixels of `qrCodeLocator` to the camera of `page`, until `clearCamera` is called. */
export async function scanQrCode(page, qrCodeLocator) {
  const buffer = await qrCodeLocator.screenshot();
  await page
    .getByLabel('Camera image')
    .setInputFiles({name: 'qr.png', mimeType: 'image/png', buffer});
}

export function clearCamera(page) {
  return page.getByLabel('Camera image').setInputFiles([]);
}
