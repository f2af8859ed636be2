use std::net::SocketAddr;
use std::process::Command;

use reqwest::{Client, Method, RequestBuilder};
use wiremock::MockServer;

use super::TestDatabase;
use super::process::{ServerProcess, create_command};
use super::smtp_listener::SmtpListener;

pub const MAIL_FROM: &str = "support@example.com";

pub struct TestApp {
    // Declared first, so that it stops before its database is dropped.
    pub process: ServerProcess,
    pub address: SocketAddr,
    pub database: TestDatabase,
    pub smtp: SmtpListener,
    pub lrclib: MockServer,
    client: Client,
}

/// A `serve` command with valid settings whose services are all on loopback.
pub fn create_server_command(database: &TestDatabase) -> Command {
    let mut command = create_command("serve");
    command.envs([
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_MAX_CONNECTIONS", "4"),
        ("JWT_SECRET", "test-secret-of-at-least-32-bytes"),
        ("SERVER_HOST", "127.0.0.1"),
        ("SERVER_PORT", "0"),
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", MAIL_FROM),
        ("LRCLIB_URL", "http://127.0.0.1:0"),
        ("AUTH_REQUESTS_PER_MINUTE", "10000"),
    ]);
    command
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_settings(&[]).await
    }

    pub async fn start_with_settings(settings: &[(&str, &str)]) -> Self {
        Self::start_on_database(TestDatabase::create().await, settings).await
    }

    pub async fn start_on_database(database: TestDatabase, settings: &[(&str, &str)]) -> Self {
        let smtp = SmtpListener::start().await;
        let lrclib = MockServer::start().await;
        let mut command = create_server_command(&database);
        command
            .env("SMTP_URL", format!("smtp://{}", smtp.address))
            .env("LRCLIB_URL", lrclib.uri())
            .envs(settings.iter().copied());
        let process = ServerProcess::spawn(command);
        Self {
            address: process.wait_for_address().await,
            process,
            database,
            smtp,
            lrclib,
            client: Client::builder().no_proxy().build().unwrap(),
        }
    }

    /// Replaces the server with a new process on the same database.
    pub async fn restart(self, settings: &[(&str, &str)]) -> Self {
        drop(self.process);
        Self::start_on_database(self.database, settings).await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("http://{}{path}", self.address))
    }
}
