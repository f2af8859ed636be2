use reqwest::header::RETRY_AFTER;
use reqwest::{Method, Response};
use serde_json::json;

use crate::password_reset::{confirm_reset, request_code, request_reset};
use crate::support::{PASSWORD, TestApp, assert_error};

const ONE_IMPORT_PER_MINUTE: (&str, &str) = ("IMPORT_REQUESTS_PER_MINUTE", "1");
const TRUSTED_LOOPBACK: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1/32");

async fn assert_rate_limited(response: Response, max_seconds: u32) {
    let retry_after = response.headers().get(RETRY_AFTER).cloned();
    assert_error(response, 429, "rate_limited").await;
    let seconds: u32 = retry_after.unwrap().to_str().unwrap().parse().unwrap();
    assert!(
        (1..=max_seconds).contains(&seconds),
        "Retry-After: {seconds}"
    );
}

async fn fail_sign_ins(app: &TestApp, email: &str, count: usize) {
    for _ in 0..count {
        assert_eq!(app.sign_in(email, "wrong password").await.status(), 401);
    }
}

async fn is_import_limited(app: &TestApp, forwarded_for: &str) -> bool {
    let request = app.build_request(Method::GET, "/import/lyrics?id=1");
    let response = request
        .header("X-Forwarded-For", forwarded_for)
        .send()
        .await
        .unwrap();
    response.status() == 429
}

#[tokio::test]
async fn sign_in_is_throttled_after_10_failures_for_known_and_unknown_emails() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for email in [&user.email, "nobody@example.com"] {
        fail_sign_ins(&app, email, 10).await;
        assert_rate_limited(app.sign_in(email, PASSWORD).await, 15 * 60).await;
    }
}

#[tokio::test]
async fn the_sign_in_throttle_survives_a_restart() {
    let app = TestApp::start().await;
    fail_sign_ins(&app, "ada@example.com", 10).await;

    let app = app.restart(&[]).await;

    assert_rate_limited(app.sign_in("ada@example.com", PASSWORD).await, 15 * 60).await;
}

#[tokio::test]
async fn the_sign_in_throttle_ends_with_its_window() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    fail_sign_ins(&app, &user.email, 10).await;

    app.database
        .execute_sql("UPDATE throttles SET expires_at = expires_at - interval '15 min'")
        .await;

    assert_eq!(app.sign_in(&user.email, PASSWORD).await.status(), 200);
}

#[tokio::test]
async fn a_successful_sign_in_clears_earlier_failures() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    fail_sign_ins(&app, &user.email, 9).await;

    app.sign_in(&user.email, PASSWORD).await;

    assert_eq!(app.sign_in(&user.email, PASSWORD).await.status(), 200);
}

#[tokio::test]
async fn a_password_reset_ends_the_sign_in_throttle() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    fail_sign_ins(&app, &user.email, 10).await;

    confirm_reset(&user, &request_code(&user).await).await;

    assert_eq!(
        app.sign_in(&user.email, "wrong password").await.status(),
        401
    );
}

#[tokio::test]
async fn an_email_gets_5_reset_requests_per_hour() {
    let app = TestApp::start().await;

    for _ in 0..5 {
        assert_eq!(request_reset(&app, "ada@example.com").await.status(), 204);
    }

    assert_rate_limited(request_reset(&app, "ada@example.com").await, 60 * 60).await;
}

#[tokio::test]
async fn the_auth_routes_share_one_limit_per_address() {
    let app = TestApp::start_with_settings(&[("AUTH_REQUESTS_PER_MINUTE", "1")]).await;
    let user = app.create_user().await;
    let body = json!({ "email": user.email, "password": "", "code": "", "newPassword": "" });

    for route in [
        "sign-up",
        "sign-in",
        "password-reset",
        "password-reset/confirm",
    ] {
        assert_rate_limited(
            app.post_json(&format!("/auth/{route}"), body.clone()).await,
            60,
        )
        .await;
    }
}

#[tokio::test]
async fn the_import_routes_share_one_limit_per_address() {
    let app = TestApp::start_with_settings(&[ONE_IMPORT_PER_MINUTE]).await;

    app.get_path("/import/lyrics?id=1").await;

    assert_rate_limited(app.get_path("/import/search?title=Yellow").await, 60).await;
}

#[tokio::test]
async fn a_forwarded_address_from_an_untrusted_peer_is_ignored() {
    let app = TestApp::start_with_settings(&[ONE_IMPORT_PER_MINUTE]).await;

    assert!(!is_import_limited(&app, "192.0.2.1").await);
    assert!(is_import_limited(&app, "192.0.2.2").await);
}

#[tokio::test]
async fn behind_a_trusted_proxy_the_rightmost_forwarded_address_counts() {
    let app = TestApp::start_with_settings(&[ONE_IMPORT_PER_MINUTE, TRUSTED_LOOPBACK]).await;

    assert!(!is_import_limited(&app, "192.0.2.1").await);
    assert!(!is_import_limited(&app, "192.0.2.2").await);
    assert!(is_import_limited(&app, "192.0.2.3, 192.0.2.1").await);
}

#[tokio::test]
async fn addresses_in_one_ipv6_subnet_share_a_limit() {
    let app = TestApp::start_with_settings(&[ONE_IMPORT_PER_MINUTE, TRUSTED_LOOPBACK]).await;

    assert!(!is_import_limited(&app, "2001:db8:0:1::1").await);
    assert!(!is_import_limited(&app, "2001:db8:0:2::1").await);
    assert!(is_import_limited(&app, "2001:db8:0:1::2").await);
}
