//! The relay to the track catalogue and lyrics provider.

mod lrclib;
mod routes;

use std::time::Duration;

use async_trait::async_trait;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

pub use self::lrclib::{LRCLIB_TIMEOUT, LrclibClient};
use crate::error::ApiError;

/// Trimmed search terms, of which at least one is not empty.
#[derive(Clone, PartialEq, Eq, Hash)]
pub struct TrackQuery {
    pub artist: String,
    pub title: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Track {
    pub id: String,
    pub title: String,
    /// Empty when the catalogue names no artist.
    pub artist: String,
    #[schema(required)]
    pub album: Option<String>,
    #[schema(required)]
    pub duration_seconds: Option<u32>,
    pub has_lyrics: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum LyricsError {
    TrackNotFound,
    Unavailable { retry_after: Option<Duration> },
}

impl From<LyricsError> for ApiError {
    fn from(error: LyricsError) -> Self {
        match error {
            LyricsError::TrackNotFound => Self::TrackNotFound,
            LyricsError::Unavailable { retry_after } => Self::LyricsUnavailable { retry_after },
        }
    }
}

#[async_trait]
pub trait LyricsSource: Send + Sync {
    async fn search_tracks(&self, query: &TrackQuery) -> Result<Vec<Track>, LyricsError>;

    /// Returns `None` for a track that has no lyrics.
    async fn fetch_lyrics(&self, track_id: u64) -> Result<Option<String>, LyricsError>;
}

pub(crate) fn register_routes(config: &mut ServiceConfig) {
    config
        .service(routes::search_tracks)
        .service(routes::get_lyrics);
}
