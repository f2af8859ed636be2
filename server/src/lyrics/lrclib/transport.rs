//! HTTP requests within LRCLIB's usage rules. All users share this server's address, so one
//! violation risks a ban for everyone.

use std::fmt::Display;
use std::time::Duration;

use chrono::{DateTime, Utc};
use reqwest::header::RETRY_AFTER;
use reqwest::{Response, StatusCode};
use serde::de::DeserializeOwned;
use tokio::sync::Mutex;
use tokio::time::{Instant, sleep_until};
use url::Url;

use crate::lyrics::LyricsError;

const REQUEST_SPACING: Duration = Duration::from_millis(200);
const MAX_RESPONSE_BYTES: usize = 2_000_000;
const DEFAULT_BACKOFF: Duration = Duration::from_secs(60);
const MAX_BACKOFF: Duration = Duration::from_secs(24 * 60 * 60);

pub struct Transport {
    client: reqwest::Client,
    base_url: Url,
    next_request_at: Mutex<Instant>,
    backoff_ends_at: Mutex<Instant>,
}

impl Transport {
    pub fn new(base_url: Url, contact: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            matches!(base_url.scheme(), "http" | "https"),
            "LRCLIB_URL must be an http or https URL"
        );
        let client = reqwest::Client::builder()
            .user_agent(format!(
                "Strumleaf/{} ({contact})",
                env!("CARGO_PKG_VERSION")
            ))
            .redirect(reqwest::redirect::Policy::none())
            .build()?;
        Ok(Self {
            client,
            base_url,
            next_request_at: Mutex::new(Instant::now()),
            backoff_ends_at: Mutex::new(Instant::now()),
        })
    }

    /// Returns `None` for status 404.
    pub async fn get_json<T: DeserializeOwned>(
        &self,
        path: &str,
        parameters: &[(&str, &str)],
    ) -> Result<Option<T>, LyricsError> {
        self.wait_for_request_slot().await?;
        let url = format!("{}/{path}", self.base_url.as_str().trim_end_matches('/'));
        let request = self.client.get(url).query(parameters);
        let response = request.send().await.map_err(report_request_error)?;

        match response.status() {
            StatusCode::OK => serde_json::from_slice(&read_body(response).await?)
                .map(Some)
                .map_err(|_| report_failure("the response is not the expected JSON")),
            StatusCode::NOT_FOUND => Ok(None),
            StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE => {
                Err(self.start_backoff(&response).await)
            }
            status => Err(report_failure(status)),
        }
    }

    async fn wait_for_request_slot(&self) -> Result<(), LyricsError> {
        // Tokio's mutex is fair, so holding it while sleeping queues the callers in order.
        let mut next_request_at = self.next_request_at.lock().await;
        sleep_until(*next_request_at).await;

        let remaining_backoff = *self.backoff_ends_at.lock().await - Instant::now();
        if !remaining_backoff.is_zero() {
            return Err(LyricsError::Unavailable {
                retry_after: Some(remaining_backoff),
            });
        }
        *next_request_at = Instant::now() + REQUEST_SPACING;
        Ok(())
    }

    async fn start_backoff(&self, response: &Response) -> LyricsError {
        let backoff = response
            .headers()
            .get(RETRY_AFTER)
            .and_then(|value| parse_retry_after(value.to_str().ok()?))
            .map_or(DEFAULT_BACKOFF, |backoff| backoff.min(MAX_BACKOFF));
        tracing::warn!(status = %response.status(), ?backoff, "pausing requests to LRCLIB");

        let mut backoff_ends_at = self.backoff_ends_at.lock().await;
        *backoff_ends_at = (*backoff_ends_at).max(Instant::now() + backoff);
        LyricsError::Unavailable {
            retry_after: Some(backoff),
        }
    }
}

/// Parses a number of seconds or an HTTP date.
fn parse_retry_after(value: &str) -> Option<Duration> {
    if let Ok(seconds) = value.parse() {
        return Some(Duration::from_secs(seconds));
    }
    let date = DateTime::parse_from_rfc2822(value).ok()?;
    (date.to_utc() - Utc::now()).to_std().ok()
}

async fn read_body(mut response: Response) -> Result<Vec<u8>, LyricsError> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await.map_err(report_request_error)? {
        if body.len() + chunk.len() > MAX_RESPONSE_BYTES {
            return Err(report_failure(format!(
                "the response exceeds {MAX_RESPONSE_BYTES} bytes"
            )));
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

fn report_request_error(error: reqwest::Error) -> LyricsError {
    // The URL holds the user's search terms.
    report_failure(format!("{:#}", anyhow::Error::from(error.without_url())))
}

/// Logs `cause` and returns an error without it, so no upstream status reaches the app.
pub fn report_failure(cause: impl Display) -> LyricsError {
    tracing::warn!(%cause, "LRCLIB request failed");
    LyricsError::Unavailable { retry_after: None }
}
