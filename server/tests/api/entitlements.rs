use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, assert_error, create_command, read_json};

async fn get_entitlement(user: &TestUser<'_>) -> Value {
    read_json(user.get_path("/entitlement").await, 200).await
}

fn run_set_entitlement(app: &TestApp, arguments: &[&str]) -> std::process::Output {
    let mut command = create_command("set-entitlement");
    command
        .env("DATABASE_URL", app.database.url.as_str())
        .args(arguments)
        .output()
        .unwrap()
}

#[tokio::test]
async fn a_new_account_has_no_subscription() {
    let app = TestApp::start().await;

    let entitlement = get_entitlement(&app.create_user().await).await;

    assert_eq!(
        entitlement,
        json!({ "backupActive": false, "expiresAt": null })
    );
}

#[tokio::test]
async fn a_lapsed_subscription_is_inactive_and_keeps_its_expiry() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.set_expiry(TimeDelta::seconds(-1)).await;

    let entitlement = get_entitlement(&user).await;

    assert_eq!(entitlement["backupActive"], false);
    assert!(entitlement["expiresAt"].is_string());
}

#[tokio::test]
async fn the_binary_has_no_route_that_writes_an_entitlement() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for path in ["/entitlement", "/dev/entitlement"] {
        let body = json!({ "expiresAt": "2999-01-01T00:00:00Z" });
        let response = user
            .build_request(Method::PUT, path)
            .json(&body)
            .send()
            .await
            .unwrap();
        assert_error(response, 404, "route_not_found").await;
    }
}

#[tokio::test]
async fn the_operator_grants_a_subscription() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    run_set_entitlement(&app, &[&user.email, "--expires-at", "2999-01-01T00:00:00Z"]);

    let expected = json!({ "backupActive": true, "expiresAt": "2999-01-01T00:00:00Z" });
    assert_eq!(get_entitlement(&user).await, expected);
}

#[tokio::test]
async fn the_operator_revokes_a_subscription() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    run_set_entitlement(&app, &[&user.email, "--revoke"]);

    assert_eq!(
        get_entitlement(&user).await,
        json!({ "backupActive": false, "expiresAt": null })
    );
}

#[tokio::test]
async fn set_entitlement_without_an_option_changes_nothing() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;

    let output = run_set_entitlement(&app, &[&user.email]);

    assert!(!output.status.success());
    assert_eq!(get_entitlement(&user).await["backupActive"], true);
}

#[tokio::test]
async fn set_entitlement_fails_for_an_unknown_email() {
    let app = TestApp::start().await;

    let output = run_set_entitlement(&app, &["nobody@example.com", "--revoke"]);

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("no account has the address"));
}
