use std::sync::Arc;

use sqlx::PgPool;

use crate::accounts::{Keys, PasswordHasher};
use crate::backups::TransferLimits;
use crate::config::ServerConfig;
use crate::http::AddressLimiter;
use crate::lyrics::LyricsSource;
use crate::mail::Mailer;

/// What the handlers of one server instance share.
pub struct AppState {
    pub pool: PgPool,
    pub password_hasher: PasswordHasher,
    pub(crate) keys: Keys,
    pub(crate) mailer: Arc<dyn Mailer>,
    pub(crate) lyrics_source: Arc<dyn LyricsSource>,
    pub(crate) auth_limiter: AddressLimiter,
    pub(crate) import_limiter: AddressLimiter,
    pub(crate) transfer_limits: TransferLimits,
}

impl AppState {
    pub fn new(
        config: &ServerConfig,
        pool: PgPool,
        mailer: Arc<dyn Mailer>,
        lyrics_source: Arc<dyn LyricsSource>,
    ) -> anyhow::Result<Self> {
        let create_limiter = |quota| AddressLimiter::new(quota, config.trusted_proxies.clone());
        Ok(Self {
            pool,
            password_hasher: PasswordHasher::new()?,
            keys: Keys::new(&config.jwt_secret)?,
            mailer,
            lyrics_source,
            auth_limiter: create_limiter(config.auth_requests_per_minute),
            import_limiter: create_limiter(config.import_requests_per_minute),
            transfer_limits: TransferLimits::new(config),
        })
    }
}
