//! Clients that are slow, stall or disconnect.

use tokio::io::AsyncWriteExt;

use crate::payloads::{
    MAX_PAYLOAD_BYTES, create_payload, create_payload_of_size, download_payload,
};
use crate::support::{RawRequest, TestApp, TestUser, assert_error, wait_for};

/// Starts an upload of `payload` and returns once the server waits for its body.
async fn start_stalled_upload(
    user: &TestUser<'_>,
    revision: Option<&str>,
    payload: &str,
) -> RawRequest {
    // Of two uploads the server refuses the second that it sees, which proves the first running.
    let mut first = RawRequest::start_upload(user, revision, payload.len()).await;
    let mut second = RawRequest::start_upload(user, revision, payload.len()).await;
    let (error, running_upload) = tokio::select! {
        error = first.read_error() => (error, second),
        error = second.read_error() => (error, first),
    };
    assert_eq!(error, (429, "transfer_in_progress".into()));
    running_upload
}

async fn start_stalled_downloads(user: &TestUser<'_>, count: usize) -> Vec<RawRequest> {
    user.store_backup(None, create_payload_of_size(MAX_PAYLOAD_BYTES))
        .await;
    let mut downloads = Vec::new();
    for _ in 0..count {
        let mut download = RawRequest::start_download(user).await;
        assert_eq!(download.read_head().await.0, 200);
        downloads.push(download);
    }
    downloads
}

#[tokio::test]
async fn an_upload_cut_off_halfway_leaves_the_old_backup() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Old")).await;
    // The half that arrives is valid JSON, so only its length shows that it is incomplete.
    let first_half = create_payload("New");
    let mut upload = RawRequest::start_upload(&user, Some(&revision), 2 * first_half.len()).await;

    upload.send_bytes(first_half.as_bytes()).await;
    upload.stream.shutdown().await.unwrap();

    assert_eq!(upload.read_error().await, (400, "invalid_request".into()));
    assert_eq!(download_payload(&user).await, create_payload("Old"));
}

#[tokio::test]
async fn a_stalled_upload_times_out() {
    let app = TestApp::start_with_settings(&[("UPLOAD_IDLE_TIMEOUT_SECONDS", "1")]).await;
    let user = app.create_subscriber().await;

    let mut upload = RawRequest::start_upload(&user, None, 1000).await;

    assert_eq!(upload.read_error().await, (408, "upload_timeout".into()));
}

#[tokio::test]
async fn a_cancelled_upload_lets_the_account_upload_again() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let payload = create_payload("Song");

    drop(start_stalled_upload(&user, None, &payload).await);

    let try_upload = async || {
        Some(user.put_backup(None, payload.clone()).await.status()).filter(|&status| status != 429)
    };
    assert_eq!(wait_for("the upload to be accepted", try_upload).await, 200);
}

#[tokio::test]
async fn an_upload_that_ends_after_account_deletion_stores_nothing() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let payload = create_payload("Song");
    let mut upload = start_stalled_upload(&user, None, &payload).await;

    user.delete_account(&user.email).await;
    upload.send_bytes(payload.as_bytes()).await;

    assert_eq!(upload.read_error().await, (401, "invalid_token".into()));
    assert_eq!(app.database.count_rows("backups").await, 0);
}

#[tokio::test]
async fn stalled_transfers_do_not_block_another_user() {
    let settings = [
        ("DATABASE_MAX_CONNECTIONS", "1"),
        ("UPLOAD_IDLE_TIMEOUT_SECONDS", "600"),
    ];
    let app = TestApp::start_with_settings(&settings).await;
    let payload = create_payload("Song");
    let mut transfers = start_stalled_downloads(&app.create_subscriber().await, 2).await;
    for _ in 0..2 {
        transfers.push(start_stalled_upload(&app.create_subscriber().await, None, &payload).await);
    }

    let response = app
        .create_subscriber()
        .await
        .put_backup(None, payload)
        .await;

    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn an_account_runs_at_most_4_downloads_at_a_time() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let mut downloads = start_stalled_downloads(&user, 4).await;

    assert_error(user.get_backup().await, 429, "transfer_in_progress").await;

    downloads.pop();
    let try_download =
        async || Some(user.get_backup().await.status()).filter(|&status| status != 429);
    assert_eq!(
        wait_for("the download to be accepted", try_download).await,
        200
    );
}
