use serde_json::json;
use strumleaf_server::lyrics::{LyricsError, LyricsSource};
use wiremock::ResponseTemplate;

use crate::{UNAVAILABLE, create_json_response, create_record, get_request_targets, start_mock};

async fn fetch_from_record(
    plain: Option<&str>,
    synced: Option<&str>,
    instrumental: bool,
) -> Option<String> {
    let record = json!({ "id": 1, "instrumental": instrumental, "plainLyrics": plain, "syncedLyrics": synced });
    let (_mock, client) = start_mock(create_json_response(record)).await;
    client.fetch_lyrics(1).await.unwrap()
}

#[tokio::test]
async fn the_track_is_requested_by_id() {
    let (mock, client) = start_mock(create_json_response(create_record(42, "A", "B", None))).await;

    client.fetch_lyrics(42).await.unwrap();

    assert_eq!(get_request_targets(&mock).await, ["/api/get/42"]);
}

#[tokio::test]
async fn plain_lyrics_are_preferred() {
    let lyrics = fetch_from_record(Some("Plain"), Some("[00:01.00] Synced"), false).await;

    assert_eq!(lyrics.unwrap(), "Plain");
}

#[tokio::test]
async fn synced_lyrics_replace_blank_plain_lyrics() {
    let synced = "[00:01.00] One\n[00:02.00] \n[00:03.000][01:03.00]Two";

    let lyrics = fetch_from_record(Some(" \n"), Some(synced), false).await;

    assert_eq!(lyrics.unwrap(), "One\n\nTwo");
}

#[tokio::test]
async fn timestamps_in_plain_lyrics_are_stripped_and_other_brackets_kept() {
    let lyrics = fetch_from_record(Some("[Chorus]\r\n[00:12.34] One"), None, false).await;

    assert_eq!(lyrics.unwrap(), "[Chorus]\nOne");
}

#[tokio::test]
async fn blank_lyrics_are_none() {
    assert_eq!(
        fetch_from_record(Some(""), Some("[00:01.00] "), false).await,
        None
    );
}

#[tokio::test]
async fn an_instrumental_has_no_lyrics() {
    assert_eq!(
        fetch_from_record(None, Some("[au: instrumental]"), true).await,
        None
    );
}

#[tokio::test]
async fn a_404_means_not_found_whatever_its_body() {
    let (_mock, client) = start_mock(ResponseTemplate::new(404).set_body_string("<html>")).await;

    assert_eq!(
        client.fetch_lyrics(1).await,
        Err(LyricsError::TrackNotFound)
    );
}

#[tokio::test]
async fn an_unexpected_status_or_body_is_a_provider_failure() {
    for status in [200, 302, 403, 500] {
        let (_mock, client) =
            start_mock(ResponseTemplate::new(status).set_body_string("<html>")).await;

        assert_eq!(
            client.fetch_lyrics(1).await,
            Err(UNAVAILABLE),
            "status {status}"
        );
    }
}
