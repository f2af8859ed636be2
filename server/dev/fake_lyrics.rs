use async_trait::async_trait;
use strumleaf_server::lyrics::{LyricsError, LyricsSource, Track, TrackQuery};

struct FakeTrack {
    id: u64,
    title: &'static str,
    artist: &'static str,
    album: Option<&'static str>,
    duration_seconds: u32,
    lyrics: Option<&'static str>,
}

/// The first track has placeholder text. The others are in the public domain.
const CATALOGUE: [FakeTrack; 5] = [
    FakeTrack {
        id: 1,
        title: "Yellow",
        artist: "Coldplay",
        album: Some("Parachutes"),
        duration_seconds: 267,
        lyrics: Some(
            "This is placeholder text\nIt stands in for the first verse\n\n\
             These are not the real lyrics\nAdd your chords above these lines",
        ),
    },
    FakeTrack {
        id: 2,
        title: "Amazing Grace",
        artist: "John Newton",
        album: Some("Olney Hymns"),
        duration_seconds: 215,
        lyrics: Some(
            "Amazing grace, how sweet the sound\nThat saved a wretch like me\n\
             I once was lost, but now am found\nWas blind, but now I see\n\n\
             'Twas grace that taught my heart to fear\nAnd grace my fears relieved\n\
             How precious did that grace appear\nThe hour I first believed",
        ),
    },
    FakeTrack {
        id: 3,
        title: "Scarborough Fair",
        artist: "Traditional",
        album: Some("English Ballads"),
        duration_seconds: 190,
        lyrics: Some(
            "Are you going to Scarborough Fair?\nParsley, sage, rosemary and thyme\n\
             Remember me to one who lives there\nShe once was a true love of mine",
        ),
    },
    FakeTrack {
        id: 4,
        title: "Shenandoah",
        artist: "Traditional",
        album: None,
        duration_seconds: 203,
        lyrics: Some(
            "Oh Shenandoah, I long to hear you\nAway, you rolling river\n\
             Oh Shenandoah, I long to hear you\nAway, I'm bound away, 'cross the wide Missouri",
        ),
    },
    FakeTrack {
        id: 5,
        title: "The Irish Washerwoman",
        artist: "Traditional",
        album: Some("Jigs and Reels"),
        duration_seconds: 128,
        lyrics: None,
    },
];

/// A fixed catalogue, searched by case-insensitive substring.
pub struct FakeLyricsSource;

#[async_trait]
impl LyricsSource for FakeLyricsSource {
    async fn search_tracks(&self, query: &TrackQuery) -> Result<Vec<Track>, LyricsError> {
        let has_term = |text: &str, term: &str| text.to_lowercase().contains(&term.to_lowercase());
        let tracks = CATALOGUE
            .iter()
            .filter(|track| {
                has_term(track.artist, &query.artist) && has_term(track.title, &query.title)
            })
            .map(|track| Track {
                id: track.id.to_string(),
                title: track.title.into(),
                artist: track.artist.into(),
                album: track.album.map(String::from),
                duration_seconds: Some(track.duration_seconds),
                has_lyrics: track.lyrics.is_some(),
            });
        Ok(tracks.collect())
    }

    async fn fetch_lyrics(&self, track_id: u64) -> Result<Option<String>, LyricsError> {
        let track = CATALOGUE.iter().find(|track| track.id == track_id);
        Ok(track
            .ok_or(LyricsError::TrackNotFound)?
            .lyrics
            .map(String::from))
    }
}
