use std::time::Duration;

use actix_web::web;
use sqlx::PgPool;

use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(10 * 60);

/// Deletes expired rows and idle rate limiter entries, at startup and then periodically.
pub(crate) async fn run_cleanup_loop(state: web::Data<AppState>) {
    let mut interval = tokio::time::interval(CLEANUP_INTERVAL);
    loop {
        interval.tick().await;
        state.auth_limiter.remove_idle_entries();
        state.import_limiter.remove_idle_entries();
        if let Err(error) = delete_expired_rows(&state.pool).await {
            tracing::warn!(%error, "cannot delete expired rows");
        }
    }
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM tokens WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM reset_codes WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM throttles WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}
