// Globals that the runtime provides and React Native's type declarations omit.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare function queueMicrotask(callback: () => void): void;
