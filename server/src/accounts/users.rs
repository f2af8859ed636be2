use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::Email;
use crate::error::ApiError;

pub struct User {
    pub id: Uuid,
    pub(super) email: String,
    pub(super) password_hash: String,
}

pub async fn create_user(
    pool: &PgPool,
    email: &Email,
    password_hash: &str,
) -> Result<User, ApiError> {
    sqlx::query_as!(
        User,
        "INSERT INTO users (email, password_hash) VALUES ($1, $2)
         ON CONFLICT (email) DO NOTHING
         RETURNING id, email, password_hash",
        email.as_str(),
        password_hash,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::EmailTaken)
}

pub async fn find_user(pool: &PgPool, email: &Email) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        "SELECT id, email, password_hash FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(pool)
    .await
}

pub(super) async fn set_password_hash(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        "UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING id, email, password_hash",
        user_id,
        password_hash,
    )
    .fetch_optional(executor)
    .await
}

/// Foreign keys cascade to the tokens, reset code, entitlement and backup.
pub(super) async fn delete_user(pool: &PgPool, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(pool)
        .await?;
    Ok(())
}
