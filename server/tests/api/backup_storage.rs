use reqwest::Body;
use reqwest::header::{CACHE_CONTROL, ETAG};
use serde_json::json;

use crate::payloads::{
    MAX_PAYLOAD_BYTES, create_payload, create_payload_of_size, download_payload,
};
use crate::support::{RawRequest, TestApp, assert_error, read_json};

#[tokio::test]
async fn a_payload_returns_byte_for_byte() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let payload = r#"{ "settings": {"size": 1.50, "\udc00": 1e999}, "entries": [], "future": 1,
        "songs": [{"title": "NUL \u0000, emoji 🎸, lone surrogate \ud83c"}], "playlists": [] }"#;

    user.store_backup(None, payload).await;

    assert_eq!(download_payload(&user).await, payload);
}

#[tokio::test]
async fn metadata_describes_the_upload() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let payload = r#"{"songs":[{},{},{}],"playlists":[{},{}],"entries":[{}],"settings":{}}"#;
    let device_name = "Zoë's \"iPad\" 🎸 & +'); --";
    let request = user
        .build_upload("schemaVersion=1", None)
        .query(&[("deviceName", device_name)]);
    let uploaded = read_json(request.body(payload).send().await.unwrap(), 200).await;

    let expected = json!({
        "revision": uploaded["revision"],
        "createdAt": uploaded["createdAt"],
        "schemaVersion": 1,
        "deviceName": device_name,
        "sizeBytes": payload.len(),
        "songCount": 3,
        "playlistCount": 2,
    });
    assert_eq!(read_json(user.get_metadata().await, 200).await, expected);
    assert_eq!(
        read_json(user.get_backup().await, 200).await["metadata"],
        expected
    );
}

#[tokio::test]
async fn a_download_has_a_length_and_an_etag_and_is_not_cached() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Song")).await;

    let response = user.get_backup().await;

    assert_eq!(response.headers()[ETAG], format!("\"{revision}\""));
    assert_eq!(response.headers()[CACHE_CONTROL], "no-store");
    let declared_length = response.content_length();
    assert_eq!(
        declared_length,
        Some(response.bytes().await.unwrap().len() as u64)
    );
}

#[tokio::test]
async fn the_largest_allowed_payload_is_stored() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let payload = create_payload_of_size(MAX_PAYLOAD_BYTES);

    user.store_backup(None, payload.clone()).await;

    assert!(download_payload(&user).await == payload);
}

#[tokio::test]
async fn a_declared_size_of_20_mb_is_refused_before_the_body_is_sent() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    let mut upload = RawRequest::start_upload(&user, None, MAX_PAYLOAD_BYTES + 1).await;

    assert_eq!(upload.read_error().await, (413, "payload_too_large".into()));
}

#[tokio::test]
async fn a_chunked_body_of_20_mb_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let chunks = [std::io::Result::Ok(create_payload_of_size(
        MAX_PAYLOAD_BYTES + 1,
    ))];

    let response = user
        .put_backup(None, Body::wrap_stream(futures_util::stream::iter(chunks)))
        .await;

    assert_error(response, 413, "payload_too_large").await;
}

#[tokio::test]
async fn a_malformed_payload_leaves_the_old_backup() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Old")).await;
    let deep_nesting = "[".repeat(1_000_000);
    let payloads: [&[u8]; 10] = [
        b"",
        b"null",
        b"[[],[],[],{}]",
        br#"{"songs":[],"playlists":[],"entries":[]}"#,
        br#"{"songs":{},"playlists":[],"entries":[],"settings":{}}"#,
        br#"{"songs":[1],"playlists":[],"entries":[],"settings":{}}"#,
        br#"{"songs":[],"playlists":[],"entries":[],"settings":{}},"metadata":{}"#,
        b"{\"songs\":[{\"title\":\"\0\"}],\"playlists\":[],\"entries\":[],\"settings\":{}}",
        b"{\"songs\":[{\"title\":\"\xff\"}],\"playlists\":[],\"entries\":[],\"settings\":{}}",
        &[br#"{"settings":{"a":"#, deep_nesting.as_bytes()].concat(),
    ];

    for payload in payloads {
        assert_error(
            user.put_backup(Some(&revision), payload.to_vec()).await,
            422,
            "invalid_payload",
        )
        .await;
    }

    assert_eq!(download_payload(&user).await, create_payload("Old"));
}

#[tokio::test]
async fn invalid_upload_parameters_are_refused() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    for query in [
        "deviceName=Tablet",
        "schemaVersion=1",
        "schemaVersion=0&deviceName=Tablet",
        "schemaVersion=99999999999&deviceName=Tablet",
        "schemaVersion=1&deviceName=Tab%00let",
        &format!("schemaVersion=1&deviceName={}", "a".repeat(121)),
    ] {
        let request = user.build_upload(query, None).body(create_payload("Song"));
        assert_error(request.send().await.unwrap(), 400, "invalid_request").await;
    }
}
