use actix_web::{HttpRequest, get, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{Track, TrackQuery};
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;
use crate::text::parse_single_line;

const MAX_SEARCH_TERM_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams)]
struct SearchQuery {
    #[serde(default)]
    #[param(max_length = 200)]
    artist: String,
    #[serde(default)]
    #[param(max_length = 200)]
    title: String,
}

#[derive(Serialize, ToSchema)]
struct SearchResults {
    tracks: Vec<Track>,
}

#[derive(Deserialize, IntoParams)]
struct LyricsQuery {
    /// A track's `id` from the search results.
    #[param(value_type = String)]
    id: u64,
}

#[derive(Serialize, ToSchema)]
struct Lyrics {
    /// Plain text, or null when the track has no lyrics.
    #[schema(required)]
    text: Option<String>,
}

/// Searches the catalogue by artist, title or both. Needs no account.
#[utoipa::path(
    tag = "import",
    params(SearchQuery),
    responses(
        (status = 200, description = "One track per artist and title", body = SearchResults),
        (status = 503, description = "`lyrics_unavailable`", body = ErrorBody),
    ),
)]
#[get("/import/search")]
pub async fn search_tracks(
    state: web::Data<AppState>,
    request: HttpRequest,
    query: web::Query<SearchQuery>,
) -> Result<web::Json<SearchResults>, ApiError> {
    state.import_limiter.check_request(&request)?;
    let query = TrackQuery {
        artist: parse_single_line("artist", &query.artist, MAX_SEARCH_TERM_LENGTH)?.to_owned(),
        title: parse_single_line("title", &query.title, MAX_SEARCH_TERM_LENGTH)?.to_owned(),
    };
    if query.artist.is_empty() && query.title.is_empty() {
        return Err(ApiError::InvalidRequest(
            "artist or title is required".into(),
        ));
    }
    let tracks = state.lyrics_source.search_tracks(&query).await?;
    Ok(web::Json(SearchResults { tracks }))
}

/// Returns a track's lyrics. Needs no account.
#[utoipa::path(
    tag = "import",
    params(LyricsQuery),
    responses(
        (status = 200, description = "The lyrics", body = Lyrics),
        (status = 404, description = "`track_not_found`", body = ErrorBody),
        (status = 503, description = "`lyrics_unavailable`", body = ErrorBody),
    ),
)]
#[get("/import/lyrics")]
pub async fn get_lyrics(
    state: web::Data<AppState>,
    request: HttpRequest,
    query: web::Query<LyricsQuery>,
) -> Result<web::Json<Lyrics>, ApiError> {
    state.import_limiter.check_request(&request)?;
    let text = state.lyrics_source.fetch_lyrics(query.id).await?;
    Ok(web::Json(Lyrics { text }))
}
