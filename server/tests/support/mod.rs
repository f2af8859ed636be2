//! Runs the real binary on port 0 with its own database, SMTP listener and LRCLIB mock.

mod app;
mod client;
mod database;
mod process;
mod raw_request;
mod second_instance;
mod smtp_listener;

use std::time::Duration;

pub use app::{MAIL_FROM, TestApp, create_server_command};
pub use client::{PASSWORD, TestUser, assert_error, read_json};
pub use database::TestDatabase;
pub use process::create_command;
pub use raw_request::RawRequest;
pub use second_instance::SecondInstance;

/// Polls until `get_value` returns a value. The timeout only keeps a failing test from hanging.
pub async fn wait_for<T>(description: &str, mut get_value: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            match get_value().await {
                Some(value) => return value,
                None => tokio::time::sleep(Duration::from_millis(10)).await,
            }
        }
    };
    tokio::time::timeout(Duration::from_secs(30), polling)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting for {description}"))
}
