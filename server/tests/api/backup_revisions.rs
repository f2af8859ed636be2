use reqwest::{Method, Response};

use crate::payloads::{create_payload, download_payload};
use crate::support::{SecondInstance, TestApp, TestUser, assert_error, read_json};

async fn put_version_2(user: &TestUser<'_>, revision: Option<&str>) -> Response {
    let request = user.build_upload("schemaVersion=2&deviceName=Tablet", revision);
    request
        .body(create_payload("Version 2"))
        .send()
        .await
        .unwrap()
}

/// Uploads through two instances at once, so that only PostgreSQL can decide the winner.
async fn assert_one_concurrent_upload_wins(user: &TestUser<'_>, revision: Option<&str>) {
    let second_instance = SecondInstance::start(&user.app.database).await;
    let payloads = [create_payload("First"), create_payload("Second")];
    let second_request = user.build_upload("schemaVersion=1&deviceName=Phone", revision);

    let (first, second) = tokio::join!(
        user.put_backup(revision, payloads[0].clone()),
        second_instance.send_request(second_request.body(payloads[1].clone())),
    );

    let (winner_index, loser) = if first.status() == 200 {
        (0, second)
    } else {
        (1, first)
    };
    assert_error(loser, 412, "revision_mismatch").await;
    assert_eq!(download_payload(user).await, payloads[winner_index]);
}

#[tokio::test]
async fn an_upload_with_the_stored_revision_replaces_the_backup() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Old")).await;

    user.store_backup(Some(&revision), create_payload("New"))
        .await;

    assert_eq!(download_payload(&user).await, create_payload("New"));
}

#[tokio::test]
async fn an_upload_without_the_stored_revision_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let stale_revision = user.store_backup(None, create_payload("Old")).await;
    user.store_backup(Some(&stale_revision), create_payload("Current"))
        .await;

    for revision in [
        None,
        Some(stale_revision.as_str()),
        Some("not-a-revision"),
        Some("*"),
    ] {
        let response = user.put_backup(revision, create_payload("New")).await;
        assert_error(response, 412, "revision_mismatch").await;
    }

    assert_eq!(download_payload(&user).await, create_payload("Current"));
}

#[tokio::test]
async fn an_upload_without_a_precondition_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    let request = user.build_request(Method::PUT, "/backup?schemaVersion=1&deviceName=Tablet");
    let response = request.body(create_payload("Song")).send().await.unwrap();

    assert_error(response, 428, "precondition_required").await;
}

#[tokio::test]
async fn exactly_one_of_two_concurrent_first_uploads_wins() {
    let app = TestApp::start().await;

    assert_one_concurrent_upload_wins(&app.create_subscriber().await, None).await;
}

#[tokio::test]
async fn exactly_one_of_two_concurrent_uploads_with_the_same_revision_wins() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Old")).await;

    assert_one_concurrent_upload_wins(&user, Some(&revision)).await;
}

#[tokio::test]
async fn a_newer_schema_version_replaces_an_older_one() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Version 1")).await;

    let metadata = read_json(put_version_2(&user, Some(&revision)).await, 200).await;

    assert_eq!(metadata["schemaVersion"], 2);
}

#[tokio::test]
async fn an_older_schema_version_cannot_replace_a_newer_one() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let metadata = read_json(put_version_2(&user, None).await, 200).await;

    let response = user
        .put_backup(metadata["revision"].as_str(), create_payload("Version 1"))
        .await;

    assert_error(response, 409, "schema_too_new").await;
    let stored_metadata = user.get_path("/backup/metadata?schemaVersion=2").await;
    assert_eq!(read_json(stored_metadata, 200).await, metadata);
}

#[tokio::test]
async fn a_backup_newer_than_the_callers_schema_version_is_not_returned() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    put_version_2(&user, None).await;

    assert_error(user.get_backup().await, 409, "schema_too_new").await;
    assert_error(user.get_metadata().await, 409, "schema_too_new").await;
    assert_eq!(user.get_path("/backup?schemaVersion=3").await.status(), 200);
}
