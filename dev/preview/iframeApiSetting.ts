import { YOUTUBE_IFRAME_API_URL } from '../../src/services/WebView';

const STORAGE_KEY = 'dev.usesRealIframeApi';

export function checkUsesRealIframeApi(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'true';
}

export function setUsesRealIframeApi(usesRealApi: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(usesRealApi));
  location.reload();
}

export function getIframeApiUrl(): string {
  return checkUsesRealIframeApi()
    ? YOUTUBE_IFRAME_API_URL
    : `${location.origin}/fake-iframe-api.js`;
}
