use std::net::{IpAddr, TcpListener};
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use chrono::{DateTime, Utc};
use clap::{Args, Parser};
use lettre::message::Mailbox;
use strumleaf_server::accounts::{Email, find_user};
use strumleaf_server::config::{DatabaseConfig, ServerConfig};
use strumleaf_server::database::open_database;
use strumleaf_server::entitlements::set_entitlement;
use strumleaf_server::http::{render_openapi, start_server};
use strumleaf_server::logging::{init_logging, report_outcome};
use strumleaf_server::lyrics::{LRCLIB_TIMEOUT, LrclibClient};
use strumleaf_server::mail::SmtpMailer;
use strumleaf_server::state::AppState;
use url::Url;

// With glibc's allocator, resident memory grows by about 19 MB per password hash.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Apply pending migrations and serve the API
    Serve(Box<ServeArgs>),
    /// Grant, extend or revoke an account's backup subscription
    SetEntitlement(SetEntitlementArgs),
    /// Print the OpenAPI document
    Openapi,
}

#[derive(Args)]
struct ServeArgs {
    #[command(flatten)]
    config: ServerConfig,

    /// IP address to listen on
    #[arg(long, env, default_value = "127.0.0.1")]
    server_host: IpAddr,

    /// SMTP connection URL
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// Sender of password reset mail, also sent to LRCLIB as the contact address
    #[arg(long, env)]
    mail_from: Mailbox,

    /// Base URL of the lyrics provider
    #[arg(long, env, default_value = "https://lrclib.net")]
    lrclib_url: Url,
}

#[derive(Args)]
struct SetEntitlementArgs {
    #[command(flatten)]
    database: DatabaseConfig,

    /// The account's e-mail address
    #[arg(value_parser = Email::parse)]
    email: Email,

    /// End of the subscription in RFC 3339 format, such as 2030-01-31T00:00:00Z
    #[arg(long, required_unless_present = "revoke")]
    expires_at: Option<DateTime<Utc>>,

    /// Remove the subscription, without a restore period
    #[arg(long, conflicts_with = "expires_at")]
    revoke: bool,
}

#[actix_web::main]
async fn main() -> ExitCode {
    init_logging();
    report_outcome(run_command(Command::parse()).await)
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(args) => run_serve(*args).await,
        Command::SetEntitlement(args) => run_set_entitlement(args).await,
        Command::Openapi => {
            println!("{}", render_openapi()?);
            Ok(())
        }
    }
}

async fn run_serve(args: ServeArgs) -> anyhow::Result<()> {
    let contact = args.mail_from.email.as_ref();
    let lyrics_source = LrclibClient::new(args.lrclib_url, contact, LRCLIB_TIMEOUT)?;
    let mailer = SmtpMailer::new(&args.smtp_url, args.mail_from)?;
    let pool = open_database(&args.config.database).await?;
    let state = AppState::new(
        &args.config,
        pool,
        Arc::new(mailer),
        Arc::new(lyrics_source),
    )?;

    let listener = TcpListener::bind((args.server_host, args.config.server_port))
        .context("cannot listen on SERVER_HOST and SERVER_PORT")?;
    Ok(start_server(listener, state, |_| {})?.await?)
}

async fn run_set_entitlement(args: SetEntitlementArgs) -> anyhow::Result<()> {
    let pool = open_database(&args.database).await?;
    let user = find_user(&pool, &args.email)
        .await?
        .with_context(|| format!("no account has the address {}", args.email.as_str()))?;
    let entitlement = set_entitlement(&pool, user.id, args.expires_at).await?;
    println!("{}", serde_json::to_string(&entitlement)?);
    Ok(())
}
