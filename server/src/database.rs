use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::DatabaseConfig;

/// Well below the app's 15 s timeout, so that an outage reaches it as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Connects to PostgreSQL and applies pending migrations.
pub async fn open_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options = parse_database_url(&config.database_url)?;

    // A direct connection reports why it failed; the pool reports only its timeout.
    let mut connection =
        run_with_connection_help(&options, PgConnection::connect_with(&options)).await?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the database migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_max_connections.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_release(|connection, _| {
            // Otherwise each connection keeps a buffer the size of the largest backup it carried.
            connection.shrink_buffers();
            Box::pin(async { Ok(true) })
        })
        .connect_lazy_with(options))
}

pub fn parse_database_url(url: &str) -> anyhow::Result<PgConnectOptions> {
    url.parse()
        .context("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
}

/// Awaits a first contact with PostgreSQL. Its error names the address, without the password.
pub async fn run_with_connection_help<T>(
    options: &PgConnectOptions,
    operation: impl Future<Output = sqlx::Result<T>>,
) -> anyhow::Result<T> {
    let cause = match tokio::time::timeout(ACQUIRE_TIMEOUT, operation).await {
        Ok(Ok(value)) => return Ok(value),
        Ok(Err(error)) => error.to_string(),
        Err(_) => format!("no answer within {ACQUIRE_TIMEOUT:?}"),
    };
    anyhow::bail!(
        "cannot connect to PostgreSQL at {}@{}:{}/{}: {cause}\n\
         Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE",
        options.get_username(),
        options.get_host(),
        options.get_port(),
        options.get_database().unwrap_or_default(),
    )
}

/// Whether `error` means that PostgreSQL is unreachable or overloaded, so that a retry can succeed.
pub(crate) fn is_outage(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, insufficient resources, operator intervention.
    const OUTAGE_CLASSES: [&str; 3] = ["08", "53", "57"];

    match error {
        sqlx::Error::Io(_) | sqlx::Error::Tls(_) | sqlx::Error::PoolTimedOut => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| OUTAGE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}
