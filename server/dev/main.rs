//! The dev server: the real API on loopback, with stand-ins for mail and lyrics.

mod fake_lyrics;
mod fake_mailer;
mod routes;
mod test_logins;

use std::net::{Ipv4Addr, TcpListener};
use std::path::{Path, PathBuf};
use std::process::ExitCode;
use std::sync::Arc;

use actix_web::web;
use anyhow::Context;
use clap::Parser;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use strumleaf_server::config::ServerConfig;
use strumleaf_server::database::{open_database, parse_database_url, run_with_connection_help};
use strumleaf_server::http::start_server;
use strumleaf_server::logging::{init_logging, report_outcome};
use strumleaf_server::state::AppState;

use crate::fake_lyrics::FakeLyricsSource;
use crate::fake_mailer::FakeMailer;
use crate::test_logins::seed_test_logins;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
struct DevArgs {
    #[command(flatten)]
    config: ServerConfig,
}

#[actix_web::main]
async fn main() -> ExitCode {
    report_outcome(run_dev_server().await)
}

async fn run_dev_server() -> anyhow::Result<()> {
    load_env_files()?;
    init_logging();
    let DevArgs { config } = DevArgs::parse();

    create_database_if_missing(&config.database.database_url).await?;
    let pool = open_database(&config.database).await?;
    let mailer = Arc::new(FakeMailer::default());
    let state = AppState::new(&config, pool, mailer.clone(), Arc::new(FakeLyricsSource))?;
    seed_test_logins(&state, &get_repository_path("dev/test-logins.json")).await?;

    let port = config.server_port;
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, port))
        .with_context(|| format!("cannot listen on port {port}; set SERVER_PORT to another"))?;
    let server = start_server(listener, state, move |app| {
        app.app_data(web::Data::from(mailer.clone()))
            .service(routes::put_entitlement)
            .service(routes::get_last_mail);
    })?;
    Ok(server.await?)
}

/// A variable keeps its first value, so the environment wins over `.env`, and `.env` over the rest.
fn load_env_files() -> anyhow::Result<()> {
    let overrides_path = get_repository_path(".env");
    if overrides_path.exists() {
        dotenvy::from_path(overrides_path).context("cannot read .env")?;
    }
    dotenvy::from_path(get_repository_path("dev/server.env")).context("cannot read dev/server.env")
}

fn get_repository_path(relative_path: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("..")
        .join(relative_path)
}

async fn create_database_if_missing(url: &str) -> anyhow::Result<()> {
    let options = parse_database_url(url)?;
    if !run_with_connection_help(&options, Postgres::database_exists(url)).await? {
        Postgres::create_database(url)
            .await
            .context("cannot create the database that DATABASE_URL names")?;
    }
    Ok(())
}
