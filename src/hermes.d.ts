// Hermes implements TextEncoder, which React Native's type declarations omit.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
