use std::sync::LazyLock;

use regex::Regex;
use serde::Deserialize;

use crate::lyrics::Track;

/// The documented size of a search result.
const MAX_RECORD_COUNT: usize = 20;

/// `[mm:ss.xx]`, and the space that follows it.
static TIMESTAMP_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\[[0-9]{1,3}:[0-9]{2}(?:[.:][0-9]{1,3})?\] ?").expect("the pattern is valid")
});

/// A track as LRCLIB returns it.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TrackRecord {
    id: u64,
    track_name: Option<String>,
    artist_name: Option<String>,
    album_name: Option<String>,
    duration: Option<f64>,
    instrumental: bool,
    plain_lyrics: Option<String>,
    synced_lyrics: Option<String>,
}

impl TrackRecord {
    pub fn extract_lyrics(&self) -> Option<String> {
        if self.instrumental {
            return None;
        }
        [&self.plain_lyrics, &self.synced_lyrics]
            .into_iter()
            .flatten()
            .find_map(|text| trim_to_option(&strip_timestamps(text)))
    }

    /// Returns `None` for a record without a title.
    fn to_track(&self) -> Option<Track> {
        Some(Track {
            id: self.id.to_string(),
            title: self.track_name.as_deref().and_then(trim_to_option)?,
            artist: self
                .artist_name
                .as_deref()
                .unwrap_or_default()
                .trim()
                .to_owned(),
            album: self.album_name.as_deref().and_then(trim_to_option),
            duration_seconds: self.duration.map(|seconds| seconds.round() as u32),
            has_lyrics: self.extract_lyrics().is_some(),
        })
    }
}

/// LRCLIB repeats a song for each album. Keeps one track per artist and title: the first that has
/// lyrics, or else the first.
pub fn select_tracks(records: Vec<TrackRecord>) -> Vec<Track> {
    let mut tracks: Vec<Track> = Vec::new();
    for track in records
        .iter()
        .take(MAX_RECORD_COUNT)
        .filter_map(TrackRecord::to_track)
    {
        match tracks
            .iter_mut()
            .find(|selected| is_same_song(selected, &track))
        {
            Some(selected) if track.has_lyrics && !selected.has_lyrics => *selected = track,
            Some(_) => {}
            None => tracks.push(track),
        }
    }
    tracks
}

fn is_same_song(first: &Track, second: &Track) -> bool {
    first.title.to_lowercase() == second.title.to_lowercase()
        && first.artist.to_lowercase() == second.artist.to_lowercase()
}

fn strip_timestamps(text: &str) -> String {
    TIMESTAMP_PATTERN
        .replace_all(text, "")
        .replace("\r\n", "\n")
}

fn trim_to_option(text: &str) -> Option<String> {
    let text = text.trim();
    (!text.is_empty()).then(|| text.to_owned())
}

#[cfg(test)]
mod tests {
    use proptest::collection::vec;
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    const TIMESTAMPS: &str = r"(\[[0-9]{2}:[0-5][0-9]\.[0-9]{2,3}\]){0,2} ";
    const LYRIC_LINE: &str = r"(\[Chorus\]|\[Am7\])?[\p{L}0-9:.,' ]{0,30}";

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn stripping_timestamps_restores_the_lines(lines in vec((TIMESTAMPS, LYRIC_LINE), 0..8)) {
            let mut synced_text = String::new();
            let mut expected = String::new();
            for (timestamps, line) in &lines {
                synced_text += &format!("{}{line}\n", timestamps.trim_start());
                expected += &format!("{line}\n");
            }

            prop_assert_eq!(strip_timestamps(&synced_text), expected);
        }
    }
}
