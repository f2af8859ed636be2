use serde_json::{Value, json};
use strumleaf_server::lyrics::{LyricsSource, Track};
use wiremock::matchers::query_param;
use wiremock::{Mock, ResponseTemplate};

use crate::{
    UNAVAILABLE, create_json_response, create_query, create_record, get_request_targets, start_mock,
};

async fn search_in_records(records: Value) -> Vec<Track> {
    let (_mock, client) = start_mock(create_json_response(records)).await;
    client
        .search_tracks(&create_query("Artist", "Title"))
        .await
        .unwrap()
}

#[tokio::test]
async fn artist_and_title_are_sent_as_encoded_fields() {
    let (mock, client) = start_mock(create_json_response(json!([create_record(
        1, "A", "B", None
    )])))
    .await;

    client
        .search_tracks(&create_query("Sam & Dave", "Why?#q=é"))
        .await
        .unwrap();

    let expected = "/api/search?track_name=Why%3F%23q%3D%C3%A9&artist_name=Sam+%26+Dave";
    assert_eq!(get_request_targets(&mock).await, [expected]);
}

#[tokio::test]
async fn an_artist_without_a_title_is_sent_as_keywords() {
    let (mock, client) = start_mock(create_json_response(json!([]))).await;

    client
        .search_tracks(&create_query("Abe", ""))
        .await
        .unwrap();

    assert_eq!(get_request_targets(&mock).await, ["/api/search?q=Abe"]);
}

#[tokio::test]
async fn an_empty_result_is_retried_with_keywords() {
    let (mock, client) = start_mock(create_json_response(json!([]))).await;
    Mock::given(query_param("q", "Abe Alpha"))
        .respond_with(create_json_response(json!([create_record(
            1,
            "Abe",
            "The Alpha",
            None
        )])))
        .with_priority(1)
        .mount(&mock)
        .await;

    let tracks = client
        .search_tracks(&create_query("Abe", "Alpha"))
        .await
        .unwrap();

    assert_eq!(tracks[0].title, "The Alpha");
}

#[tokio::test]
async fn an_empty_result_is_retried_only_once() {
    let (mock, client) = start_mock(create_json_response(json!([]))).await;

    let tracks = client
        .search_tracks(&create_query("", "Alpha"))
        .await
        .unwrap();

    assert_eq!(tracks, []);
    assert_eq!(
        get_request_targets(&mock).await,
        ["/api/search?track_name=Alpha", "/api/search?q=Alpha"]
    );
}

#[tokio::test]
async fn a_repeated_song_keeps_its_first_entry_with_lyrics() {
    let tracks = search_in_records(json!([
        create_record(1, "Abe", "Alpha", Some(" \n")),
        create_record(2, "Zed", "Alpha", None),
        create_record(3, "ABE", "alpha", Some("Words")),
        create_record(4, "Abe", "Alpha", Some("Words")),
        create_record(5, "Zed", "Alpha", None),
    ]))
    .await;

    let ids: Vec<_> = tracks.iter().map(|track| track.id.as_str()).collect();
    assert_eq!(ids, ["3", "2"]);
}

#[tokio::test]
async fn null_fields_are_accepted_and_untitled_records_skipped() {
    let create_null_record = |id: u64, title: Option<&str>| {
        json!({
            "id": id, "trackName": title, "artistName": null, "albumName": null,
            "duration": null, "instrumental": false, "plainLyrics": null, "syncedLyrics": null,
        })
    };

    let tracks = search_in_records(json!([
        create_null_record(1, None),
        create_null_record(2, Some("Alpha"))
    ]))
    .await;

    let expected = Track {
        id: "2".into(),
        title: "Alpha".into(),
        artist: String::new(),
        album: None,
        duration_seconds: None,
        has_lyrics: false,
    };
    assert_eq!(tracks, [expected]);
}

#[tokio::test]
async fn a_404_from_the_search_route_is_a_provider_failure() {
    let (_mock, client) = start_mock(ResponseTemplate::new(404)).await;

    assert_eq!(
        client.search_tracks(&create_query("Abe", "Alpha")).await,
        Err(UNAVAILABLE)
    );
}
