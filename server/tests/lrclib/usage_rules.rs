use std::time::{Duration, Instant};

use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;
use strumleaf_server::lyrics::{LyricsError, LyricsSource};
use wiremock::ResponseTemplate;

use crate::{
    UNAVAILABLE, create_client, create_json_response, create_query, create_record,
    get_request_targets, start_mock,
};

fn create_lyrics_response(lyrics: &str) -> ResponseTemplate {
    create_json_response(create_record(1, "Abe", "Alpha", Some(lyrics)))
}

fn get_backoff_seconds(result: Result<Option<String>, LyricsError>) -> u64 {
    match result {
        Err(LyricsError::Unavailable {
            retry_after: Some(backoff),
        }) => backoff.as_secs(),
        other => panic!("expected a backoff, got {other:?}"),
    }
}

#[tokio::test]
async fn concurrent_requests_are_spaced_200_ms_apart() {
    let (_mock, client) = start_mock(create_lyrics_response("Words")).await;
    let started_at = Instant::now();

    join_all((1..=4).map(|id| client.fetch_lyrics(id))).await;

    assert!(started_at.elapsed() >= Duration::from_millis(3 * 200));
}

#[tokio::test]
async fn concurrent_and_repeated_lookups_share_one_request() {
    let (mock, client) = start_mock(create_lyrics_response("Words")).await;

    join_all([client.fetch_lyrics(1), client.fetch_lyrics(1)]).await;
    let lyrics = client.fetch_lyrics(1).await;

    assert_eq!(lyrics, Ok(Some("Words".into())));
    assert_eq!(get_request_targets(&mock).await.len(), 1);
}

#[tokio::test]
async fn a_repeated_search_is_served_from_the_cache() {
    let (mock, client) = start_mock(create_json_response(json!([create_record(
        1, "Abe", "Alpha", None
    )])))
    .await;

    for title in ["Alpha", "Beta", "Alpha"] {
        client
            .search_tracks(&create_query("Abe", title))
            .await
            .unwrap();
    }

    assert_eq!(get_request_targets(&mock).await.len(), 2);
}

#[tokio::test]
async fn a_failure_is_not_cached() {
    let (mock, client) = start_mock(ResponseTemplate::new(500)).await;

    for _ in 0..2 {
        client.fetch_lyrics(1).await.unwrap_err();
    }

    assert_eq!(get_request_targets(&mock).await.len(), 2);
}

#[tokio::test]
async fn no_request_is_sent_during_retry_after() {
    for status in [429, 503] {
        let (mock, client) =
            start_mock(ResponseTemplate::new(status).insert_header("Retry-After", "600")).await;

        assert_eq!(get_backoff_seconds(client.fetch_lyrics(1).await), 600);
        assert!(get_backoff_seconds(client.fetch_lyrics(2).await) < 600);

        assert_eq!(get_request_targets(&mock).await.len(), 1);
    }
}

#[tokio::test]
async fn requests_resume_after_retry_after() {
    let (mock, client) =
        start_mock(ResponseTemplate::new(429).insert_header("Retry-After", "1")).await;
    client.fetch_lyrics(1).await.unwrap_err();

    tokio::time::sleep(Duration::from_secs(1)).await;
    client.fetch_lyrics(1).await.unwrap_err();

    assert_eq!(get_request_targets(&mock).await.len(), 2);
}

#[tokio::test]
async fn retry_after_may_be_a_date_unreadable_or_too_large() {
    let date = (Utc::now() + TimeDelta::hours(1))
        .format("%a, %d %b %Y %T GMT")
        .to_string();

    for (value, expected_seconds) in [
        (date, 3500..=3600),
        ("soon".into(), 60..=60),
        (u64::MAX.to_string(), 86_400..=86_400),
    ] {
        let (_mock, client) =
            start_mock(ResponseTemplate::new(429).insert_header("Retry-After", &value)).await;

        let seconds = get_backoff_seconds(client.fetch_lyrics(1).await);

        assert!(
            expected_seconds.contains(&seconds),
            "{value} gave {seconds} s"
        );
    }
}

#[tokio::test]
async fn an_oversized_response_is_refused() {
    let (_mock, client) = start_mock(create_lyrics_response(&"a".repeat(2_000_000))).await;

    assert_eq!(client.fetch_lyrics(1).await.err(), Some(UNAVAILABLE));
}

#[tokio::test]
async fn a_slow_response_times_out() {
    let (mock, _) =
        start_mock(create_lyrics_response("Words").set_delay(Duration::from_secs(5))).await;
    let client = create_client(&mock, Duration::from_millis(100));

    assert_eq!(client.fetch_lyrics(1).await, Err(UNAVAILABLE));
}
