//! The API calls that tests share.

use chrono::{TimeDelta, Utc};
use reqwest::header::{IF_MATCH, IF_NONE_MATCH};
use reqwest::{Body, Method, RequestBuilder, Response};
use serde_json::{Value, json};
use strumleaf_server::entitlements::set_entitlement;
use uuid::Uuid;

use super::TestApp;

pub const PASSWORD: &str = "correct horse";

pub struct TestUser<'a> {
    pub app: &'a TestApp,
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

impl TestApp {
    pub async fn get_path(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn post_json(&self, path: &str, body: Value) -> Response {
        self.build_request(Method::POST, path)
            .json(&body)
            .send()
            .await
            .unwrap()
    }

    pub async fn sign_up(&self, email: &str, password: &str) -> Response {
        self.post_json(
            "/auth/sign-up",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> Response {
        self.post_json(
            "/auth/sign-in",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn create_user(&self) -> TestUser<'_> {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        self.parse_session(&read_json(self.sign_up(&email, PASSWORD).await, 201).await)
    }

    pub async fn create_subscriber(&self) -> TestUser<'_> {
        let user = self.create_user().await;
        user.set_expiry(TimeDelta::days(365)).await;
        user
    }

    pub fn parse_session(&self, session: &Value) -> TestUser<'_> {
        TestUser {
            app: self,
            id: session["account"]["userId"]
                .as_str()
                .unwrap()
                .parse()
                .unwrap(),
            email: session["account"]["email"].as_str().unwrap().to_owned(),
            token: session["token"].as_str().unwrap().to_owned(),
        }
    }
}

impl TestUser<'_> {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.app
            .build_request(method, path)
            .bearer_auth(&self.token)
    }

    pub async fn get_path(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    /// Sets the subscription's end relative to now.
    pub async fn set_expiry(&self, offset: TimeDelta) {
        let pool = sqlx::PgPool::connect(self.app.database.url.as_str())
            .await
            .unwrap();
        set_entitlement(&pool, self.id, Some(Utc::now() + offset))
            .await
            .unwrap();
        pool.close().await;
    }

    pub async fn delete_account(&self, email: &str) -> Response {
        let request = self.build_request(Method::DELETE, "/account");
        request
            .json(&json!({ "email": email }))
            .send()
            .await
            .unwrap()
    }

    /// An upload that replaces `revision`, or the first upload without one.
    pub fn build_upload(&self, query: &str, revision: Option<&str>) -> RequestBuilder {
        let request = self.build_request(Method::PUT, &format!("/backup?{query}"));
        match revision {
            Some(revision) => request.header(IF_MATCH, format!("\"{revision}\"")),
            None => request.header(IF_NONE_MATCH, "*"),
        }
    }

    pub async fn put_backup(&self, revision: Option<&str>, payload: impl Into<Body>) -> Response {
        let request = self.build_upload("schemaVersion=1&deviceName=Tablet", revision);
        request.body(payload).send().await.unwrap()
    }

    /// Uploads successfully and returns the new revision.
    pub async fn store_backup(&self, revision: Option<&str>, payload: impl Into<Body>) -> String {
        let metadata = read_json(self.put_backup(revision, payload).await, 200).await;
        metadata["revision"].as_str().unwrap().to_owned()
    }

    pub async fn get_backup(&self) -> Response {
        self.get_path("/backup?schemaVersion=1").await
    }

    pub async fn get_metadata(&self) -> Response {
        self.get_path("/backup/metadata?schemaVersion=1").await
    }
}

pub async fn read_json(response: Response, expected_status: u16) -> Value {
    let status = response.status();
    let text = response.text().await.unwrap();
    assert_eq!(status, expected_status, "body: {text}");
    serde_json::from_str(&text).unwrap()
}

pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) {
    let body = read_json(response, expected_status).await;
    assert_eq!(body["code"], expected_code, "body: {body}");
    assert!(body["message"].is_string(), "body: {body}");
}
