import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useUpdateSongPreferences } from '../../../database/hooks/useSong';
import type { Song } from '../../../domain/song';
import {
  parseVideoLink,
  type VideoLink,
} from '../../../domain/video/parseVideoLink';
import { createVideoStudy } from '../../../domain/video/videoStudy';
import { VideoSession } from './VideoSession';

function getVideoLink(videoUrl: string | null): VideoLink | null {
  return videoUrl === null ? null : parseVideoLink(videoUrl);
}

/** Returns one session for as long as `song` keeps its video, or null without one. */
export function useSongVideoSession(song: Song): VideoSession | null {
  const updatePreferences = useUpdateSongPreferences(song.id);
  const link = useMemo(() => getVideoLink(song.videoUrl), [song.videoUrl]);
  const study = useMemo(
    () => song.videoStudy ?? createVideoStudy(link?.startSeconds ?? 0),
    [song.videoStudy, link],
  );
  const key = `${song.id}/${link?.videoId}`;

  const createEntry = () => ({
    key,
    session:
      link &&
      new VideoSession(link.videoId, study, videoStudy =>
        updatePreferences(() => ({ videoStudy })),
      ),
  });
  const [entry, setEntry] = useState(createEntry);
  if (entry.key !== key) {
    setEntry(createEntry());
  }
  const { session } = entry;

  useLayoutEffect(() => session?.loadStudy(study), [session, study]);
  useEffect(
    () => () => {
      // A hidden session has been saved, and the song may have another video now.
      if (session && !session.state.isHidden) {
        session.saveStudy();
      }
    },
    [session],
  );
  return session;
}
