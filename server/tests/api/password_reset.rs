use reqwest::Response;
use serde_json::json;

use crate::support::{MAIL_FROM, PASSWORD, TestApp, TestUser, assert_error, read_json, wait_for};

const NEW_PASSWORD: &str = "battery staple";

pub async fn request_reset(app: &TestApp, email: &str) -> Response {
    app.post_json("/auth/password-reset", json!({ "email": email }))
        .await
}

pub async fn request_code(user: &TestUser<'_>) -> String {
    request_reset(user.app, &user.email).await;
    let mail = user.app.smtp.take_mail().await;
    let is_code = |line: &&str| line.len() == 8 && line.bytes().all(|byte| byte.is_ascii_digit());
    mail.content.lines().find(is_code).unwrap().to_owned()
}

pub async fn confirm_reset(user: &TestUser<'_>, code: &str) -> Response {
    let body = json!({ "email": user.email, "code": code, "newPassword": NEW_PASSWORD });
    user.app
        .post_json("/auth/password-reset/confirm", body)
        .await
}

#[tokio::test]
async fn the_mail_goes_to_the_account_from_the_configured_sender() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    request_reset(&app, &user.email).await;

    let mail = app.smtp.take_mail().await;
    assert_eq!(mail.recipients, [user.email]);
    assert!(mail.content.contains(&format!("From: {MAIL_FROM}\n")));
    assert!(
        mail.content
            .contains("Subject: Reset your Strumleaf password\n")
    );
}

#[tokio::test]
async fn an_unknown_email_gets_the_same_answer_and_no_mail() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(
        request_reset(&app, "nobody@example.com").await.status(),
        204
    );
    assert_eq!(request_reset(&app, &user.email).await.status(), 204);

    assert_eq!(app.smtp.take_mail().await.recipients, [user.email]);
}

#[tokio::test]
async fn a_refused_mail_is_logged_without_the_address() {
    let app = TestApp::start().await;
    app.sign_up("refused@example.com", PASSWORD).await;

    assert_eq!(
        request_reset(&app, "refused@example.com").await.status(),
        204
    );

    let read_failure = async || Some(app.process.read_log()).filter(|log| log.contains("code 550"));
    let log = wait_for("the SMTP error", read_failure).await;
    assert!(!log.contains("refused@"));
}

#[tokio::test]
async fn the_code_replaces_the_password() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    confirm_reset(&user, &request_code(&user).await).await;

    assert_eq!(app.sign_in(&user.email, NEW_PASSWORD).await.status(), 200);
    assert_error(
        app.sign_in(&user.email, PASSWORD).await,
        401,
        "invalid_credentials",
    )
    .await;
}

#[tokio::test]
async fn a_reset_replaces_all_tokens_with_a_new_one() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let session = read_json(confirm_reset(&user, &request_code(&user).await).await, 200).await;

    assert_error(user.get_path("/entitlement").await, 401, "invalid_token").await;
    assert_eq!(
        app.parse_session(&session)
            .get_path("/entitlement")
            .await
            .status(),
        200
    );
}

#[tokio::test]
async fn a_code_works_once_even_when_sent_twice_concurrently() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let code = request_code(&user).await;

    let (first, second) = tokio::join!(confirm_reset(&user, &code), confirm_reset(&user, &code));

    let mut statuses = [first.status(), second.status()];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
}

#[tokio::test]
async fn a_code_expires_after_10_minutes() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let code = request_code(&user).await;

    app.database
        .execute_sql("UPDATE reset_codes SET expires_at = expires_at - interval '601 s'")
        .await;

    assert_error(confirm_reset(&user, &code).await, 422, "invalid_reset_code").await;
}

#[tokio::test]
async fn a_code_allows_5_attempts() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (failure_count, expected_status) in [(5, 422), (4, 200)] {
        let code = request_code(&user).await;
        for _ in 0..failure_count {
            assert_error(
                confirm_reset(&user, "wrong\0").await,
                422,
                "invalid_reset_code",
            )
            .await;
        }
        assert_eq!(confirm_reset(&user, &code).await.status(), expected_status);
    }
}

#[tokio::test]
async fn a_new_code_invalidates_the_previous_one() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let previous_code = request_code(&user).await;

    request_code(&user).await;

    assert_error(
        confirm_reset(&user, &previous_code).await,
        422,
        "invalid_reset_code",
    )
    .await;
}

#[tokio::test]
async fn a_code_does_not_reset_another_account() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    request_code(&other_user).await;

    let response = confirm_reset(&other_user, &request_code(&user).await).await;

    assert_error(response, 422, "invalid_reset_code").await;
}

#[tokio::test]
async fn a_code_is_not_stored_in_plain_text() {
    let app = TestApp::start().await;
    let code = request_code(&app.create_user().await).await;

    let digest: Vec<u8> = sqlx::query_scalar("SELECT code_digest FROM reset_codes")
        .fetch_one(&mut app.database.connect().await)
        .await
        .unwrap();

    assert!(!String::from_utf8_lossy(&digest).contains(&code));
}
