use actix_web::{HttpRequest, HttpResponse, delete, post, web};
use serde::Deserialize;
use utoipa::ToSchema;

use super::sessions::{Session, create_session, revoke_token};
use super::throttle::SIGN_IN_THROTTLE;
use super::users::delete_user;
use super::{AuthenticatedUser, Email, Password, create_user, find_user};
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
struct Credentials {
    /// Trimmed and compared case-insensitively.
    email: String,
    #[schema(min_length = 8, max_length = 128)]
    password: String,
}

#[derive(Deserialize, ToSchema)]
struct DeleteAccountRequest {
    /// The account's address, retyped as confirmation.
    email: String,
}

/// Creates an account and signs in to it.
#[utoipa::path(
    tag = "accounts",
    responses(
        (status = 201, description = "The account is created", body = Session),
        (status = 409, description = "`email_taken`", body = ErrorBody),
        (status = 422, description = "`invalid_email` or `invalid_password`", body = ErrorBody),
    ),
)]
#[post("/auth/sign-up")]
pub async fn sign_up(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<Credentials>,
) -> Result<HttpResponse, ApiError> {
    state.auth_limiter.check_request(&request)?;
    let email = Email::parse(&body.email)?;
    let password = Password::parse(&body.password)?;

    let password_hash = state.password_hasher.hash_password(password).await?;
    let user = create_user(&state.pool, &email, &password_hash).await?;
    Ok(HttpResponse::Created().json(create_session(&state, user).await?))
}

/// Exchanges credentials for a bearer token.
#[utoipa::path(
    tag = "accounts",
    responses(
        (status = 200, description = "Signed in", body = Session),
        (status = 401, description = "`invalid_credentials`", body = ErrorBody),
        (status = 422, description = "`invalid_email`", body = ErrorBody),
    ),
)]
#[post("/auth/sign-in")]
pub async fn sign_in(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<Credentials>,
) -> Result<web::Json<Session>, ApiError> {
    state.auth_limiter.check_request(&request)?;
    let email = Email::parse(&body.email)?;
    let password = Password::parse(&body.password).map_err(|_| ApiError::InvalidCredentials)?;
    SIGN_IN_THROTTLE.record_attempt(&state, &email).await?;

    let user = find_user(&state.pool, &email).await?;
    let stored_hash = user.as_ref().map(|user| user.password_hash.as_str());
    let is_verified = state
        .password_hasher
        .verify_password(password, stored_hash)
        .await?;
    let user = user
        .filter(|_| is_verified)
        .ok_or(ApiError::InvalidCredentials)?;

    SIGN_IN_THROTTLE.clear_attempts(&state, &email).await?;
    Ok(web::Json(create_session(&state, user).await?))
}

/// Revokes the request's token.
#[utoipa::path(
    tag = "accounts",
    security(("bearer" = [])),
    responses((status = 204, description = "The token is revoked")),
)]
#[post("/auth/sign-out")]
pub async fn sign_out(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> Result<HttpResponse, ApiError> {
    revoke_token(&state.pool, user.token_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes the account with its tokens, entitlement and backup.
#[utoipa::path(
    tag = "accounts",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The account is deleted"),
        (status = 422, description = "`email_mismatch`", body = ErrorBody),
    ),
)]
#[delete("/account")]
pub async fn delete_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: web::Json<DeleteAccountRequest>,
) -> Result<HttpResponse, ApiError> {
    if !Email::parse(&body.email).is_ok_and(|email| email.as_str() == user.email) {
        return Err(ApiError::EmailMismatch);
    }
    delete_user(&state.pool, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
