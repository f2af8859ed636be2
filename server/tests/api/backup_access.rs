use chrono::TimeDelta;

use crate::payloads::{create_payload, download_payload};
use crate::support::{RawRequest, TestApp, assert_error};

#[tokio::test]
async fn a_user_cannot_read_anothers_backup() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.create_subscriber().await, app.create_subscriber().await);

    owner.store_backup(None, create_payload("Private")).await;

    assert_error(other_user.get_backup().await, 404, "backup_not_found").await;
    assert_error(other_user.get_metadata().await, 404, "backup_not_found").await;
}

#[tokio::test]
async fn a_user_cannot_replace_anothers_backup_with_its_revision() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.create_subscriber().await, app.create_subscriber().await);
    let revision = owner.store_backup(None, create_payload("Private")).await;

    let response = other_user
        .put_backup(Some(&revision), create_payload("Other"))
        .await;

    assert_error(response, 412, "revision_mismatch").await;
    assert_eq!(download_payload(&owner).await, create_payload("Private"));
}

#[tokio::test]
async fn every_backup_route_requires_a_subscription() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_error(
        user.put_backup(None, create_payload("Song")).await,
        403,
        "subscription_required",
    )
    .await;
    assert_error(user.get_backup().await, 403, "subscription_required").await;
    assert_error(user.get_metadata().await, 403, "subscription_required").await;
}

#[tokio::test]
async fn a_lapsed_subscription_is_refused_before_the_body_is_sent() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.set_expiry(TimeDelta::seconds(-1)).await;

    let mut upload = RawRequest::start_upload(&user, None, 1000).await;

    assert_eq!(
        upload.read_error().await,
        (403, "subscription_expired".into())
    );
}

#[tokio::test]
async fn a_bad_token_is_refused_before_the_body_is_sent() {
    let app = TestApp::start().await;
    let mut user = app.create_subscriber().await;
    user.token = "invalid".into();

    let mut upload = RawRequest::start_upload(&user, None, 1000).await;

    assert_eq!(upload.read_error().await, (401, "invalid_token".into()));
}

#[tokio::test]
async fn day_30_after_expiry_restores() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    user.store_backup(None, create_payload("Song")).await;

    user.set_expiry(-TimeDelta::days(30) + TimeDelta::minutes(1))
        .await;

    assert_eq!(download_payload(&user).await, create_payload("Song"));
    assert_eq!(user.get_metadata().await.status(), 200);
}

#[tokio::test]
async fn day_31_after_expiry_does_not_restore() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    user.store_backup(None, create_payload("Song")).await;

    user.set_expiry(-TimeDelta::days(30) - TimeDelta::minutes(1))
        .await;

    assert_error(user.get_backup().await, 403, "restore_period_ended").await;
    assert_error(user.get_metadata().await, 403, "restore_period_ended").await;
}

#[tokio::test]
async fn resubscribing_after_the_restore_period_brings_the_backup_back() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    user.store_backup(None, create_payload("Song")).await;
    user.set_expiry(TimeDelta::days(-400)).await;
    assert_eq!(user.get_backup().await.status(), 403);

    user.set_expiry(TimeDelta::days(365)).await;

    assert_eq!(download_payload(&user).await, create_payload("Song"));
}
