use reqwest::header::RETRY_AFTER;
use serde_json::{Value, json};
use wiremock::matchers::{any, header, query_param};
use wiremock::{Mock, ResponseTemplate};

use crate::support::{MAIL_FROM, TestApp, assert_error, read_json};

fn create_record(lyrics: Option<&str>) -> Value {
    json!({
        "id": 7, "trackName": "Shenandoah", "artistName": "Traditional", "albumName": null,
        "duration": 202.6, "instrumental": false, "plainLyrics": lyrics, "syncedLyrics": null,
    })
}

async fn start_with_upstream(response: ResponseTemplate) -> TestApp {
    let app = TestApp::start().await;
    Mock::given(any())
        .respond_with(response)
        .mount(&app.lrclib)
        .await;
    app
}

#[tokio::test]
async fn search_relays_tracks_without_an_account() {
    let app = TestApp::start().await;
    let user_agent = format!("Strumleaf/{} ({MAIL_FROM})", env!("CARGO_PKG_VERSION"));
    Mock::given(query_param("track_name", "Shenandoah"))
        .and(header("User-Agent", user_agent))
        .respond_with(ResponseTemplate::new(200).set_body_json([create_record(Some("Away"))]))
        .mount(&app.lrclib)
        .await;

    let results = read_json(
        app.get_path("/import/search?artist=&title=+Shenandoah+")
            .await,
        200,
    )
    .await;

    let expected_track = json!({
        "id": "7", "title": "Shenandoah", "artist": "Traditional", "album": null,
        "durationSeconds": 203, "hasLyrics": true,
    });
    assert_eq!(results, json!({ "tracks": [expected_track] }));
}

#[tokio::test]
async fn lookup_relays_the_lyrics_or_null() {
    for lyrics in [Some("Away"), None] {
        let app =
            start_with_upstream(ResponseTemplate::new(200).set_body_json(create_record(lyrics)))
                .await;

        let body = read_json(app.get_path("/import/lyrics?id=7").await, 200).await;

        assert_eq!(body, json!({ "text": lyrics }));
    }
}

#[tokio::test]
async fn an_unknown_track_gets_404() {
    let app = start_with_upstream(ResponseTemplate::new(404)).await;

    assert_error(
        app.get_path("/import/lyrics?id=7").await,
        404,
        "track_not_found",
    )
    .await;
}

#[tokio::test]
async fn an_upstream_401_is_not_forwarded() {
    let app = start_with_upstream(ResponseTemplate::new(401)).await;

    assert_error(
        app.get_path("/import/lyrics?id=7").await,
        503,
        "lyrics_unavailable",
    )
    .await;
}

#[tokio::test]
async fn an_upstream_backoff_reaches_the_client_as_retry_after() {
    let app =
        start_with_upstream(ResponseTemplate::new(429).insert_header("Retry-After", "120")).await;

    let response = app.get_path("/import/search?title=Yellow").await;

    assert_eq!(response.headers()[RETRY_AFTER], "120");
    assert_error(response, 503, "lyrics_unavailable").await;
}

#[tokio::test]
async fn invalid_parameters_are_refused_without_an_upstream_request() {
    let app = TestApp::start().await;

    for path in [
        "/import/search",
        "/import/search?artist=+&title=",
        "/import/search?title=a%00b",
        &format!("/import/search?artist={}", "a".repeat(201)),
        "/import/lyrics",
        "/import/lyrics?id=-1",
        "/import/lyrics?id=..%2Fsearch",
    ] {
        assert_error(app.get_path(path).await, 400, "invalid_request").await;
    }

    assert!(app.lrclib.received_requests().await.unwrap().is_empty());
}
