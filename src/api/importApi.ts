import * as v from 'valibot';
import type { ApiClient } from '../services/ApiClient';
import { hasErrorCode } from './ApiError';
import { callEndpoint } from './callEndpoint';
import type { components } from './schema';

export type Track = components['schemas']['Track'];
export type TrackQuery = Pick<Track, 'artist' | 'title'>;

const trackSchema = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  album: v.nullable(v.string()),
  durationSeconds: v.nullable(v.number()),
  hasLyrics: v.boolean(),
});

export async function searchTracks(
  api: ApiClient,
  query: TrackQuery,
): Promise<Track[]> {
  const { tracks } = await callEndpoint(api, 'get', '/import/search', {
    query,
    responseSchema: v.object({ tracks: v.array(trackSchema) }),
  });
  return tracks;
}

/** Resolves with null when the catalogue has no lyrics for the track. */
export async function getLyrics(
  api: ApiClient,
  trackId: string,
): Promise<string | null> {
  try {
    const { text } = await callEndpoint(api, 'get', '/import/lyrics', {
      query: { id: trackId },
      responseSchema: v.object({ text: v.nullable(v.string()) }),
    });
    return text;
  } catch (error) {
    if (hasErrorCode(error, 'track_not_found')) {
      return null;
    }
    throw error;
  }
}
