//! The client for LRCLIB, which is both catalogue and lyrics source.

mod record;
mod transport;

use std::hash::Hash;
use std::time::Duration;

use async_trait::async_trait;
use moka::future::Cache;
use url::Url;

use self::record::{TrackRecord, select_tracks};
use self::transport::{Transport, report_failure};
use super::{LyricsError, LyricsSource, Track, TrackQuery};

/// Covers a whole search or lookup, with queueing and retry, and is below the app's 15 s.
pub const LRCLIB_TIMEOUT: Duration = Duration::from_secs(10);

const CACHE_LIFETIME: Duration = Duration::from_secs(60 * 60);
const CACHE_CAPACITY_BYTES: u64 = 8_000_000;
/// An upper estimate for an entry's key and bookkeeping.
const CACHE_ENTRY_OVERHEAD_BYTES: usize = 2000;

pub struct LrclibClient {
    transport: Transport,
    timeout: Duration,
    search_cache: Cache<TrackQuery, Vec<Track>>,
    lyrics_cache: Cache<u64, Option<String>>,
}

impl LrclibClient {
    /// `contact` is the operator's address, which LRCLIB requires in the User-Agent.
    pub fn new(base_url: Url, contact: &str, timeout: Duration) -> anyhow::Result<Self> {
        Ok(Self {
            transport: Transport::new(base_url, contact)?,
            timeout,
            search_cache: create_cache(|tracks: &Vec<Track>| {
                tracks.iter().map(measure_track).sum()
            }),
            lyrics_cache: create_cache(|text: &Option<String>| {
                text.as_ref().map_or(0, String::len)
            }),
        })
    }

    async fn request_tracks(&self, query: &TrackQuery) -> Result<Vec<Track>, LyricsError> {
        // A search by field needs a title and matches it as a phrase; `q` matches single words.
        if !query.title.is_empty() {
            let mut parameters = vec![("track_name", query.title.as_str())];
            if !query.artist.is_empty() {
                parameters.push(("artist_name", &query.artist));
            }
            let tracks = self.request_search(&parameters).await?;
            if !tracks.is_empty() {
                return Ok(tracks);
            }
        }
        let keywords = format!("{} {}", query.artist, query.title);
        self.request_search(&[("q", keywords.trim())]).await
    }

    async fn request_search(&self, parameters: &[(&str, &str)]) -> Result<Vec<Track>, LyricsError> {
        let records = self.transport.get_json("api/search", parameters).await?;
        records
            .map(select_tracks)
            .ok_or_else(|| report_failure("the search route returned 404"))
    }

    async fn request_lyrics(&self, track_id: u64) -> Result<Option<String>, LyricsError> {
        let path = format!("api/get/{track_id}");
        let record: Option<TrackRecord> = self.transport.get_json(&path, &[]).await?;
        Ok(record.ok_or(LyricsError::TrackNotFound)?.extract_lyrics())
    }

    /// Concurrent calls for one key share a request. Errors are not cached.
    async fn load_cached<K, V>(
        &self,
        cache: &Cache<K, V>,
        key: K,
        request: impl Future<Output = Result<V, LyricsError>>,
    ) -> Result<V, LyricsError>
    where
        K: Hash + Eq + Send + Sync + 'static,
        V: Clone + Send + Sync + 'static,
    {
        tokio::time::timeout(self.timeout, cache.try_get_with(key, request))
            .await
            .map_err(report_failure)?
            .map_err(|error| *error)
    }
}

#[async_trait]
impl LyricsSource for LrclibClient {
    async fn search_tracks(&self, query: &TrackQuery) -> Result<Vec<Track>, LyricsError> {
        self.load_cached(
            &self.search_cache,
            query.clone(),
            self.request_tracks(query),
        )
        .await
    }

    async fn fetch_lyrics(&self, track_id: u64) -> Result<Option<String>, LyricsError> {
        self.load_cached(&self.lyrics_cache, track_id, self.request_lyrics(track_id))
            .await
    }
}

fn create_cache<K, V>(measure_value: fn(&V) -> usize) -> Cache<K, V>
where
    K: Hash + Eq + Send + Sync + 'static,
    V: Clone + Send + Sync + 'static,
{
    Cache::builder()
        .time_to_live(CACHE_LIFETIME)
        .max_capacity(CACHE_CAPACITY_BYTES)
        .weigher(move |_, value| {
            u32::try_from(CACHE_ENTRY_OVERHEAD_BYTES + measure_value(value)).unwrap_or(u32::MAX)
        })
        .build()
}

fn measure_track(track: &Track) -> usize {
    let album_bytes = track.album.as_ref().map_or(0, String::len);
    size_of::<Track>() + track.title.len() + track.artist.len() + album_bytes
}
