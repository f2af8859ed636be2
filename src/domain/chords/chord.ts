export interface Chord {
  /** The text to display, including performance marks: `F#m7/A`, `(G)`. */
  symbol: string;
}
