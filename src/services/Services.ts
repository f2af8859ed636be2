import { createContext, useContext } from 'react';
import type { ApiClient } from './ApiClient';
import type { Billing } from './Billing';
import type { Database } from './Database';
import type { PrintService } from './PrintService';
import type { ShareService } from './ShareService';
import type { WebViewComponent } from './WebView';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface WakeLock {
  /** Keeps the display on until `release` is called. */
  acquire(): void;
  release(): void;
}

export interface Connectivity {
  checkIsOnline(): Promise<boolean>;
  /** Reports later changes. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Keeps the bearer token in the platform's keystore. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  database: Database;
  keyValueStore: KeyValueStore;
  wakeLock: WakeLock;
  connectivity: Connectivity;
  printService: PrintService;
  shareService: ShareService;
  WebView: WebViewComponent;
  /** The script that the video player's page loads. */
  iframeApiUrl: string;
  api: ApiClient;
  billing: Billing;
  tokenStore: TokenStore;
  /** Shown with the backups that this device writes. */
  deviceName: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
