use crate::payloads::create_payload;
use crate::support::{PASSWORD, TestApp, assert_error, read_json};

#[tokio::test]
async fn sign_up_returns_a_working_token() {
    let app = TestApp::start().await;

    let session = read_json(app.sign_up("ada@example.com", PASSWORD).await, 201).await;

    assert_eq!(
        app.parse_session(&session)
            .get_path("/entitlement")
            .await
            .status(),
        200
    );
}

#[tokio::test]
async fn sign_in_ignores_case_and_surrounding_spaces_in_the_email() {
    let app = TestApp::start().await;
    let created = read_json(app.sign_up(" Ada@Example.com", PASSWORD).await, 201).await;

    let session = read_json(app.sign_in("ADA@example.COM ", PASSWORD).await, 200).await;

    assert_eq!(session["account"], created["account"]);
    assert_eq!(session["account"]["email"], "ada@example.com");
}

#[tokio::test]
async fn sign_up_refuses_a_taken_email() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = app
        .sign_up(&user.email.to_uppercase(), "another password")
        .await;

    assert_error(response, 409, "email_taken").await;
}

#[tokio::test]
async fn sign_up_refuses_an_invalid_email() {
    let app = TestApp::start().await;
    let long_email = format!("ada@{}com", "example.".repeat(32));

    for email in [
        "",
        "ada",
        "a\0@example.com",
        "a@example.com\r\nBcc: b@example.com",
        &long_email,
    ] {
        assert_error(app.sign_up(email, PASSWORD).await, 422, "invalid_email").await;
    }
}

#[tokio::test]
async fn sign_up_refuses_an_invalid_password() {
    let app = TestApp::start().await;

    for password in ["a".repeat(7), "a".repeat(129), "password\0".into()] {
        assert_error(
            app.sign_up("ada@example.com", &password).await,
            422,
            "invalid_password",
        )
        .await;
    }
}

#[tokio::test]
async fn sign_up_accepts_passwords_of_8_and_128_characters() {
    let app = TestApp::start().await;

    for length in [8, 128] {
        let response = app
            .sign_up(&format!("{length}@example.com"), &"🎸".repeat(length))
            .await;
        assert_eq!(response.status(), 201);
    }
}

#[tokio::test]
async fn passwords_are_stored_as_salted_argon2id_hashes() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.create_user().await;

    let hashes: Vec<String> = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_all(&mut app.database.connect().await)
        .await
        .unwrap();

    assert!(hashes[0].starts_with("$argon2id$v=19$m=19456,t=2,p=1$"));
    assert_ne!(hashes[0], hashes[1]);
}

#[tokio::test]
async fn sign_in_answers_alike_for_an_unknown_email_and_a_wrong_password() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let wrong_password = read_json(app.sign_in(&user.email, "wrong password").await, 401).await;
    let unknown_email = read_json(app.sign_in("nobody@example.com", PASSWORD).await, 401).await;

    assert_eq!(wrong_password["code"], "invalid_credentials");
    assert_eq!(wrong_password, unknown_email);
}

#[tokio::test]
async fn deletion_removes_all_of_the_accounts_rows_and_no_others() {
    let app = TestApp::start().await;
    let users = [app.create_subscriber().await, app.create_subscriber().await];
    for user in &users {
        user.store_backup(None, create_payload("Song")).await;
    }

    let response = users[0]
        .delete_account(&users[0].email.to_uppercase())
        .await;

    assert_eq!(response.status(), 204);
    for table in ["users", "tokens", "entitlements", "backups"] {
        assert_eq!(app.database.count_rows(table).await, 1, "table {table}");
    }
    assert_eq!(users[1].get_backup().await.status(), 200);
}

#[tokio::test]
async fn deletion_refuses_another_email() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);

    assert_error(
        user.delete_account(&other_user.email).await,
        422,
        "email_mismatch",
    )
    .await;

    assert_eq!(app.database.count_rows("users").await, 2);
}
