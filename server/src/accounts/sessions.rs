//! Bearer tokens. Each names a row in `tokens`, so deleting the row revokes it.

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use chrono::{TimeDelta, Utc};
use futures_util::future::LocalBoxFuture;
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::User;
use crate::error::ApiError;
use crate::state::AppState;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// Bearer token, valid for 90 days.
    token: String,
    account: Account,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Account {
    user_id: Uuid,
    email: String,
}

/// Extractor for the owner of the request's bearer token.
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub(super) email: String,
    pub(super) token_id: Uuid,
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move { authenticate_request(&request).await })
    }
}

async fn authenticate_request(request: &HttpRequest) -> Result<AuthenticatedUser, ApiError> {
    let state = request
        .app_data::<web::Data<AppState>>()
        .expect("start_server registers AppState");
    let token_id = get_bearer_token(request)
        .and_then(|token| state.keys.decode_token(token))
        .ok_or(ApiError::InvalidToken)?;

    sqlx::query_as!(
        AuthenticatedUser,
        "SELECT users.id, users.email, tokens.id AS token_id
         FROM tokens JOIN users ON users.id = tokens.user_id
         WHERE tokens.id = $1 AND tokens.expires_at > now()",
        token_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::InvalidToken)
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}

pub async fn create_session(state: &AppState, user: User) -> Result<Session, ApiError> {
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    // Matching the hash under a lock keeps a sign-in with the old password from outliving a
    // concurrent password reset.
    let token_id = sqlx::query_scalar!(
        "INSERT INTO tokens (user_id, expires_at)
         SELECT id, $3 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
         RETURNING id",
        user.id,
        user.password_hash,
        expires_at,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;

    Ok(Session {
        token: state.keys.encode_token(token_id, expires_at)?,
        account: Account {
            user_id: user.id,
            email: user.email,
        },
    })
}

pub async fn revoke_token(pool: &PgPool, token_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM tokens WHERE id = $1", token_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn revoke_all_tokens(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM tokens WHERE user_id = $1", user_id)
        .execute(executor)
        .await?;
    Ok(())
}
