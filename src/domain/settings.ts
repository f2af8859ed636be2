import * as v from 'valibot';
import { CHORD_QUALITIES, CHORD_ROOTS } from './chords/playableChords';
import {
  createIntegerSchema,
  FONT_SIZE_RANGE,
  SCROLL_SPEED_RANGE,
} from './song';

const GRID_CHORDS = CHORD_ROOTS.flatMap(root =>
  CHORD_QUALITIES.map((quality): string => root + quality),
);

export const settingsSchema = v.object({
  playableChords: v.array(v.picklist(GRID_CHORDS)),
  defaultFontSize: createIntegerSchema(FONT_SIZE_RANGE),
  defaultScrollSpeed: createIntegerSchema(SCROLL_SPEED_RANGE),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
