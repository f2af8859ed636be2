use reqwest::Method;
use reqwest::header::CONTENT_TYPE;

use crate::support::{PASSWORD, TestApp, assert_error};

const JSON_ROUTES: [(Method, &str); 5] = [
    (Method::POST, "/auth/sign-up"),
    (Method::POST, "/auth/sign-in"),
    (Method::POST, "/auth/password-reset"),
    (Method::POST, "/auth/password-reset/confirm"),
    (Method::DELETE, "/account"),
];

async fn assert_json_routes_refuse(bodies: &[&[u8]], expected_status: u16, expected_code: &str) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    for (method, path) in JSON_ROUTES {
        for body in bodies {
            let request = user
                .build_request(method.clone(), path)
                .header(CONTENT_TYPE, "application/json");
            let response = request.body(body.to_vec()).send().await.unwrap();
            assert_error(response, expected_status, expected_code).await;
        }
    }
}

#[tokio::test]
async fn malformed_json_is_refused() {
    let bodies: [&[u8]; 5] = [
        b"",
        b"{\"email\":",
        b"\0",
        b"{\"email\":\"\xff\"}",
        br#"{"email":"\ud83c"}"#,
    ];

    assert_json_routes_refuse(&bodies, 400, "invalid_request").await;
}

#[tokio::test]
async fn wrong_types_and_missing_fields_are_refused() {
    let bodies: [&[u8]; 4] = [b"null", b"{}", br#"{"email":1}"#, br#"{"email":null}"#];

    assert_json_routes_refuse(&bodies, 400, "invalid_request").await;
}

#[tokio::test]
async fn an_oversized_json_body_is_refused() {
    assert_json_routes_refuse(&[&[b' '; 8193]], 413, "payload_too_large").await;
}

#[tokio::test]
async fn a_body_without_the_json_content_type_is_refused() {
    let app = TestApp::start().await;

    let request = app.build_request(Method::POST, "/auth/password-reset");
    let response = request
        .body(r#"{"email":"ada@example.com"}"#)
        .send()
        .await
        .unwrap();

    assert_error(response, 400, "invalid_request").await;
}

#[tokio::test]
async fn nul_in_sign_in_credentials_is_refused() {
    let app = TestApp::start().await;

    assert_error(
        app.sign_in("a\0@example.com", PASSWORD).await,
        422,
        "invalid_email",
    )
    .await;
    assert_error(
        app.sign_in("a@example.com", "password\0").await,
        401,
        "invalid_credentials",
    )
    .await;
}

#[tokio::test]
async fn an_unknown_route_gets_the_error_body() {
    let app = TestApp::start().await;

    for path in ["/", "/auth/sign-in", "/dev/mail?to=ada@example.com"] {
        assert_error(app.get_path(path).await, 404, "route_not_found").await;
    }
}
