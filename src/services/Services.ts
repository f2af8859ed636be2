import { createContext, useContext } from 'react';
import type { Database } from './Database';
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

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  database: Database;
  keyValueStore: KeyValueStore;
  wakeLock: WakeLock;
  connectivity: Connectivity;
  WebView: WebViewComponent;
  /** The script that the video player's page loads. */
  iframeApiUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
