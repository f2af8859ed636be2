use reqwest::Method;
use reqwest::header::AUTHORIZATION;

use crate::support::{PASSWORD, TestApp, assert_error, read_json};

#[tokio::test]
async fn every_account_route_requires_a_token() {
    let app = TestApp::start().await;
    let routes = [
        (Method::POST, "/auth/sign-out"),
        (Method::DELETE, "/account"),
        (Method::GET, "/entitlement"),
        (Method::PUT, "/backup?schemaVersion=1&deviceName=Tablet"),
        (Method::GET, "/backup?schemaVersion=1"),
        (Method::GET, "/backup/metadata?schemaVersion=1"),
    ];

    for (method, path) in routes {
        let response = app.build_request(method, path).send().await.unwrap();
        assert_error(response, 401, "invalid_token").await;
    }
}

#[tokio::test]
async fn a_malformed_authorization_header_is_refused() {
    let app = TestApp::start().await;
    let token = app.create_user().await.token;
    let (unsigned_token, _) = token.rsplit_once('.').unwrap();

    for value in [
        "Bearer",
        "Bearer a.b.c",
        "Bearer 🎸",
        &format!("Basic {token}"),
        &format!("Bearer {unsigned_token}."),
    ] {
        let request = app
            .build_request(Method::GET, "/entitlement")
            .header(AUTHORIZATION, value.as_bytes());
        assert_error(request.send().await.unwrap(), 401, "invalid_token").await;
    }
}

#[tokio::test]
async fn a_token_signed_with_another_secret_is_refused() {
    let app = TestApp::start().await;
    let token = app.create_user().await.token;

    let app = app
        .restart(&[("JWT_SECRET", "another-secret-of-at-least-32-bytes")])
        .await;

    let request = app
        .build_request(Method::GET, "/entitlement")
        .bearer_auth(token);
    assert_error(request.send().await.unwrap(), 401, "invalid_token").await;
}

#[tokio::test]
async fn a_token_survives_a_restart() {
    let app = TestApp::start().await;
    let token = app.create_user().await.token;

    let app = app.restart(&[]).await;

    let request = app
        .build_request(Method::GET, "/entitlement")
        .bearer_auth(token);
    assert_eq!(request.send().await.unwrap().status(), 200);
}

#[tokio::test]
async fn a_token_expires_after_90_days() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.database
        .execute_sql("UPDATE tokens SET expires_at = expires_at - interval '89 days'")
        .await;
    assert_eq!(user.get_path("/entitlement").await.status(), 200);

    app.database
        .execute_sql("UPDATE tokens SET expires_at = expires_at - interval '25 hours'")
        .await;
    assert_error(user.get_path("/entitlement").await, 401, "invalid_token").await;
}

#[tokio::test]
async fn sign_out_revokes_only_the_requests_token() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let tablet =
        app.parse_session(&read_json(app.sign_in(&phone.email, PASSWORD).await, 200).await);

    let response = phone
        .build_request(Method::POST, "/auth/sign-out")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), 204);
    assert_error(phone.get_path("/entitlement").await, 401, "invalid_token").await;
    assert_eq!(tablet.get_path("/entitlement").await.status(), 200);
}

#[tokio::test]
async fn a_deleted_users_token_fails_even_after_the_email_is_reused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.delete_account(&user.email).await;

    assert_eq!(app.sign_up(&user.email, PASSWORD).await.status(), 201);
    assert_error(user.get_path("/entitlement").await, 401, "invalid_token").await;
}
