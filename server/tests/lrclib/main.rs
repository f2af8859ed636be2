//! Tests of the real LRCLIB client against a local mock.

mod lookup;
mod search;
mod usage_rules;

use serde_json::{Value, json};
use strumleaf_server::lyrics::{LRCLIB_TIMEOUT, LrclibClient, LyricsError, TrackQuery};
use wiremock::matchers::any;
use wiremock::{Mock, MockServer, ResponseTemplate};

const UNAVAILABLE: LyricsError = LyricsError::Unavailable { retry_after: None };

/// Starts a mock that gives `response` to every request, and a client for it.
async fn start_mock(response: ResponseTemplate) -> (MockServer, LrclibClient) {
    let mock = MockServer::start().await;
    Mock::given(any()).respond_with(response).mount(&mock).await;
    let client = create_client(&mock, LRCLIB_TIMEOUT);
    (mock, client)
}

fn create_client(mock: &MockServer, timeout: std::time::Duration) -> LrclibClient {
    LrclibClient::new(mock.uri().parse().unwrap(), "support@example.com", timeout).unwrap()
}

fn create_json_response(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

fn create_record(id: u64, artist: &str, title: &str, lyrics: Option<&str>) -> Value {
    json!({
        "id": id, "trackName": title, "artistName": artist, "albumName": "Album",
        "duration": 120.0, "instrumental": false, "plainLyrics": lyrics, "syncedLyrics": null,
    })
}

fn create_query(artist: &str, title: &str) -> TrackQuery {
    TrackQuery {
        artist: artist.into(),
        title: title.into(),
    }
}

/// The path and query string of each request that the mock received.
async fn get_request_targets(mock: &MockServer) -> Vec<String> {
    let requests = mock.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| request.url[url::Position::BeforePath..].to_owned())
        .collect()
}
