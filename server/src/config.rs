//! Settings, read from environment variables.
//!
//! Secrets are plain strings that their consumers validate, because clap prints a value that
//! fails to parse.

use std::num::NonZeroU32;

use clap::Args;
use ipnet::IpNet;

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool
    #[arg(long, env, default_value = "10")]
    pub database_max_connections: NonZeroU32,
}

#[derive(Args)]
pub struct ServerConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Key for tokens and reset codes, at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// TCP port to listen on
    #[arg(long, env, default_value = "8787")]
    pub server_port: u16,

    /// Comma-separated CIDR ranges whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Sign-up, sign-in and password reset requests per client address
    #[arg(long, env, default_value = "20")]
    pub auth_requests_per_minute: NonZeroU32,

    /// Import requests per client address
    #[arg(long, env, default_value = "30")]
    pub import_requests_per_minute: NonZeroU32,

    /// Time without data after which an upload is abandoned
    #[arg(long, env, default_value = "15")]
    pub upload_idle_timeout_seconds: NonZeroU32,
}
