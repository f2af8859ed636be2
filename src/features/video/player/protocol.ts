import * as v from 'valibot';
import {
  playbackRateSchema,
  secondsSchema,
} from '../../../domain/video/videoStudy';

/** Embedded in the page's HTML, and constant for one mount of the WebView. */
export interface PlayerConfig {
  iframeApiUrl: string;
  videoId: string;
  startSeconds: number;
  playbackRate: number;
}

export interface PlayerLoop {
  startSeconds: number;
  endSeconds: number;
  iterationDelayMs: number;
}

export type PlayerCommand =
  | { type: 'play'; fromSeconds?: number }
  | { type: 'pause' }
  | { type: 'seek'; timeSeconds: number }
  | { type: 'setPlaybackRate'; playbackRate: number }
  | { type: 'setLoop'; loop: PlayerLoop | null }
  | { type: 'setSyncTimes'; timesSeconds: number[] }
  | { type: 'setHidden'; isHidden: boolean };

const statusSchema = v.object({
  type: v.literal('status'),
  playbackState: v.picklist(['paused', 'buffering', 'playing', 'delaying']),
  timeSeconds: secondsSchema,
  /** 0 until playback starts. */
  durationSeconds: secondsSchema,
  playbackRate: v.pipe(v.number(), v.finite(), v.gtValue(0)),
  isLive: v.boolean(),
  isOtherVideo: v.boolean(),
});

const eventSchema = v.variant('type', [
  statusSchema,
  v.object({ type: v.literal('ready') }),
  v.object({ type: v.literal('iterationEnd') }),
  v.object({ type: v.literal('playbackBlocked') }),
  v.object({
    type: v.literal('rateStepUnsupported'),
    availableRates: v.pipe(v.array(playbackRateSchema), v.nonEmpty()),
  }),
  v.object({ type: v.literal('error'), code: v.number() }),
]);

const messageSchema = v.pipe(v.string(), v.parseJson(), eventSchema);

export type PlayerEvent = v.InferOutput<typeof eventSchema>;
export type PlayerStatus = v.InferOutput<typeof statusSchema>;
export type PlaybackState = PlayerStatus['playbackState'];

/** Returns null for a malformed message. */
export function parsePlayerEvent(message: unknown): PlayerEvent | null {
  const result = v.safeParse(messageSchema, message);
  return result.success ? result.output : null;
}

export function formatCommandScript(command: PlayerCommand): string {
  // WKWebView reports an error unless the script's result is serializable.
  return `window.executePlayerCommand(${JSON.stringify(command)}); true;`;
}
