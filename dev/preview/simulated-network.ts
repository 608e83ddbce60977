import { apiBaseUrl, device } from './preview-device';

// While the device is offline, API requests fail and open streams end. The page itself still loads.

/** A request for this URL fails with a network error and never leaves the browser. */
const UNREACHABLE_URL = 'blob:offline';

let connection = new AbortController();
device.subscribe(({ isOnline }) => {
  if (isOnline) return;
  connection.abort(new TypeError('Network request failed'));
  connection = new AbortController();
});

function isUnreachable(url: string): boolean {
  return !device.getState().isOnline && url.startsWith(apiBaseUrl);
}

const browserFetch = window.fetch.bind(window);
window.fetch = (input, options) => {
  const request = new Request(input, options);
  if (isUnreachable(request.url)) return browserFetch(UNREACHABLE_URL);
  if (!request.url.startsWith(apiBaseUrl)) return browserFetch(request);
  const signal = AbortSignal.any([options?.signal ?? request.signal, connection.signal]);
  return browserFetch(request, { signal });
};

window.XMLHttpRequest = class extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, isUnreachable(String(url)) ? UNREACHABLE_URL : url);
  }
};
