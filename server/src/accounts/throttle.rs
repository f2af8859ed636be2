//! Attempt limits per e-mail address, kept in PostgreSQL so that all instances share them.

use chrono::{TimeDelta, Utc};

use super::Email;
use crate::error::ApiError;
use crate::state::AppState;

pub struct Throttle {
    action: &'static str,
    max_attempts: i32,
    window: TimeDelta,
}

pub const SIGN_IN_THROTTLE: Throttle = Throttle {
    action: "sign_in",
    max_attempts: 10,
    window: TimeDelta::minutes(15),
};

pub const PASSWORD_RESET_THROTTLE: Throttle = Throttle {
    action: "password_reset",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

impl Throttle {
    /// Counts an attempt before its outcome is known, so concurrent ones cannot exceed the limit.
    pub async fn record_attempt(&self, state: &AppState, email: &Email) -> Result<(), ApiError> {
        let row = sqlx::query!(
            "INSERT INTO throttles AS stored (action, email_digest, expires_at) VALUES ($1, $2, $3)
             ON CONFLICT (action, email_digest) DO UPDATE SET
                 attempt_count = CASE WHEN stored.expires_at > now()
                     THEN stored.attempt_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN stored.expires_at > now()
                     THEN stored.expires_at ELSE excluded.expires_at END
             RETURNING attempt_count, expires_at",
            self.action,
            state.keys.compute_digest(email.as_str()),
            Utc::now() + self.window,
        )
        .fetch_one(&state.pool)
        .await?;

        if row.attempt_count > self.max_attempts {
            let retry_after = (row.expires_at - Utc::now()).to_std().unwrap_or_default();
            return Err(ApiError::RateLimited { retry_after });
        }
        Ok(())
    }

    pub async fn clear_attempts(&self, state: &AppState, email: &Email) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM throttles WHERE action = $1 AND email_digest = $2",
            self.action,
            state.keys.compute_digest(email.as_str()),
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}
