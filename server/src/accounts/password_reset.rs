use actix_web::{HttpRequest, HttpResponse, post, web};
use chrono::{TimeDelta, Utc};
use rand::Rng;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::{Session, create_session, revoke_all_tokens};
use super::throttle::{PASSWORD_RESET_THROTTLE, SIGN_IN_THROTTLE};
use super::users::set_password_hash;
use super::{Email, Password, User};
use crate::error::{ApiError, ErrorBody};
use crate::mail::Mail;
use crate::state::AppState;

const CODE_LENGTH: usize = 8;
const CODE_LIFETIME_MINUTES: i64 = 10;
const MAX_CODE_ATTEMPTS: i32 = 5;

#[derive(Deserialize, ToSchema)]
struct PasswordResetRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasswordResetConfirmation {
    email: String,
    /// The 8 digits from the mail.
    code: String,
    #[schema(min_length = 8, max_length = 128)]
    new_password: String,
}

/// Mails a code that is valid for 10 minutes and 5 attempts, and replaces any earlier code.
#[utoipa::path(
    tag = "accounts",
    responses(
        (status = 204, description = "The same whether or not the account exists"),
        (status = 422, description = "`invalid_email`", body = ErrorBody),
    ),
)]
#[post("/auth/password-reset")]
pub async fn request_password_reset(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<PasswordResetRequest>,
) -> Result<HttpResponse, ApiError> {
    state.auth_limiter.check_request(&request)?;
    let email = Email::parse(&body.email)?;
    PASSWORD_RESET_THROTTLE
        .record_attempt(&state, &email)
        .await?;

    let code = generate_code();
    if store_code(&state.pool, &email, &state.keys.compute_digest(&code)).await? {
        // In the background, so that neither SMTP's latency nor its failure reveals the account.
        tokio::spawn(async move {
            if let Err(error) = state.mailer.send_mail(compose_mail(email, &code)).await {
                tracing::error!(%error, "cannot send the password reset mail");
            }
        });
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Sets a new password, revokes all earlier tokens and signs in.
#[utoipa::path(
    tag = "accounts",
    responses(
        (status = 200, description = "The password is changed", body = Session),
        (
            status = 422,
            description = "`invalid_email`, `invalid_password` or `invalid_reset_code`",
            body = ErrorBody,
        ),
    ),
)]
#[post("/auth/password-reset/confirm")]
pub async fn confirm_password_reset(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<PasswordResetConfirmation>,
) -> Result<web::Json<Session>, ApiError> {
    state.auth_limiter.check_request(&request)?;
    let email = Email::parse(&body.email)?;
    let password = Password::parse(&body.new_password)?;

    let code_digest = state.keys.compute_digest(body.code.trim());
    let user_id = verify_code(&state.pool, &email, &code_digest).await?;
    let password_hash = state.password_hasher.hash_password(password).await?;
    let user = redeem_code(&state.pool, user_id, &code_digest, &password_hash).await?;

    SIGN_IN_THROTTLE.clear_attempts(&state, &email).await?;
    Ok(web::Json(create_session(&state, user).await?))
}

fn generate_code() -> String {
    let mut generator = rand::rng();
    (0..CODE_LENGTH)
        .map(|_| generator.random_range('0'..='9'))
        .collect()
}

fn compose_mail(to: Email, code: &str) -> Mail {
    Mail {
        to,
        subject: "Reset your Strumleaf password".into(),
        body: format!(
            "Enter this code in Strumleaf to choose a new password:\n\n\
             {code}\n\n\
             It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n\
             If you didn't ask for it, you can ignore this message.\n"
        ),
    }
}

/// Returns whether an account has the address.
async fn store_code(pool: &PgPool, email: &Email, code_digest: &[u8]) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO reset_codes (user_id, code_digest, expires_at)
         SELECT id, $2, $3 FROM users WHERE email = $1 FOR KEY SHARE
         ON CONFLICT (user_id) DO UPDATE SET
             code_digest = excluded.code_digest, expires_at = excluded.expires_at, attempt_count = 0",
        email.as_str(),
        code_digest,
        Utc::now() + TimeDelta::minutes(CODE_LIFETIME_MINUTES),
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Counts one attempt, and returns the user's ID if the code is correct.
async fn verify_code(pool: &PgPool, email: &Email, code_digest: &[u8]) -> Result<Uuid, ApiError> {
    sqlx::query!(
        r#"UPDATE reset_codes SET attempt_count = attempt_count + 1
           WHERE user_id = (SELECT id FROM users WHERE email = $1)
               AND expires_at > now() AND attempt_count < $3
           RETURNING user_id, code_digest = $2 AS "is_correct!""#,
        email.as_str(),
        code_digest,
        MAX_CODE_ATTEMPTS,
    )
    .fetch_optional(pool)
    .await?
    .filter(|attempt| attempt.is_correct)
    .map(|attempt| attempt.user_id)
    .ok_or(ApiError::InvalidResetCode)
}

/// Changes the password, deletes the code and revokes all tokens, in one transaction.
async fn redeem_code(
    pool: &PgPool,
    user_id: Uuid,
    code_digest: &[u8],
    password_hash: &str,
) -> Result<User, ApiError> {
    let mut transaction = pool.begin().await?;
    let user = set_password_hash(&mut *transaction, user_id, password_hash)
        .await?
        .ok_or(ApiError::InvalidResetCode)?;
    let deletion = sqlx::query!(
        "DELETE FROM reset_codes WHERE user_id = $1 AND code_digest = $2",
        user_id,
        code_digest,
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 0 {
        // A concurrent request redeemed or replaced the code.
        return Err(ApiError::InvalidResetCode);
    }
    revoke_all_tokens(&mut *transaction, user_id).await?;
    transaction.commit().await?;
    Ok(user)
}
