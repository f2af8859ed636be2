use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_outage;

/// Every refusal and failure of the API. `Display` is the `message` that the client receives.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("no route matches this method and path")]
    RouteNotFound,
    #[error("the request body must not exceed {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("too many requests; see the Retry-After header")]
    RateLimited { retry_after: Duration },

    #[error("email is not a valid address")]
    InvalidEmail,
    #[error("password must have {min_length} to {max_length} characters and no NUL")]
    InvalidPassword {
        min_length: usize,
        max_length: usize,
    },
    #[error("an account with this email exists")]
    EmailTaken,
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("the bearer token is missing, invalid, expired or revoked")]
    InvalidToken,
    #[error("code is incorrect, expired or used")]
    InvalidResetCode,
    #[error("email is not the address of this account")]
    EmailMismatch,

    #[error("the account has no subscription")]
    SubscriptionRequired,
    #[error("the subscription has expired")]
    SubscriptionExpired,
    #[error("the restore period after the subscription's expiry has ended")]
    RestorePeriodEnded,

    #[error("the account has no backup")]
    BackupNotFound,
    #[error("the stored backup has schemaVersion {stored_version}, newer than the request's")]
    SchemaTooNew { stored_version: i32 },
    #[error("send either If-Match with the stored revision or If-None-Match: *")]
    PreconditionRequired,
    #[error("the precondition does not match the stored revision")]
    RevisionMismatch,
    #[error("the payload is malformed: {0}")]
    InvalidPayload(String),
    #[error("the upload exceeded the idle timeout")]
    UploadTimeout,
    #[error("the account has reached its limit of concurrent transfers")]
    TransferInProgress { retry_after: Duration },

    #[error("no track has this id")]
    TrackNotFound,
    #[error("the lyrics provider is unavailable")]
    LyricsUnavailable { retry_after: Option<Duration> },

    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// Stable identifier of an error. Clients branch on it, never on `message`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    RouteNotFound,
    PayloadTooLarge,
    RateLimited,
    InvalidEmail,
    InvalidPassword,
    EmailTaken,
    InvalidCredentials,
    InvalidToken,
    InvalidResetCode,
    EmailMismatch,
    SubscriptionRequired,
    SubscriptionExpired,
    RestorePeriodEnded,
    BackupNotFound,
    SchemaTooNew,
    PreconditionRequired,
    RevisionMismatch,
    InvalidPayload,
    UploadTimeout,
    TransferInProgress,
    TrackNotFound,
    LyricsUnavailable,
    DatabaseUnavailable,
    Internal,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// A technical description, not meant for display.
    message: String,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};

        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::RouteNotFound => (Status::NOT_FOUND, Code::RouteNotFound),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::InvalidEmail => (Status::UNPROCESSABLE_ENTITY, Code::InvalidEmail),
            Self::InvalidPassword { .. } => (Status::UNPROCESSABLE_ENTITY, Code::InvalidPassword),
            Self::EmailTaken => (Status::CONFLICT, Code::EmailTaken),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, Code::InvalidCredentials),
            Self::InvalidToken => (Status::UNAUTHORIZED, Code::InvalidToken),
            Self::InvalidResetCode => (Status::UNPROCESSABLE_ENTITY, Code::InvalidResetCode),
            Self::EmailMismatch => (Status::UNPROCESSABLE_ENTITY, Code::EmailMismatch),
            Self::SubscriptionRequired => (Status::FORBIDDEN, Code::SubscriptionRequired),
            Self::SubscriptionExpired => (Status::FORBIDDEN, Code::SubscriptionExpired),
            Self::RestorePeriodEnded => (Status::FORBIDDEN, Code::RestorePeriodEnded),
            Self::BackupNotFound => (Status::NOT_FOUND, Code::BackupNotFound),
            Self::SchemaTooNew { .. } => (Status::CONFLICT, Code::SchemaTooNew),
            Self::PreconditionRequired => {
                (Status::PRECONDITION_REQUIRED, Code::PreconditionRequired)
            }
            Self::RevisionMismatch => (Status::PRECONDITION_FAILED, Code::RevisionMismatch),
            Self::InvalidPayload(_) => (Status::UNPROCESSABLE_ENTITY, Code::InvalidPayload),
            Self::UploadTimeout => (Status::REQUEST_TIMEOUT, Code::UploadTimeout),
            Self::TransferInProgress { .. } => {
                (Status::TOO_MANY_REQUESTS, Code::TransferInProgress)
            }
            Self::TrackNotFound => (Status::NOT_FOUND, Code::TrackNotFound),
            Self::LyricsUnavailable { .. } => {
                (Status::SERVICE_UNAVAILABLE, Code::LyricsUnavailable)
            }
            Self::DatabaseUnavailable(_) => {
                (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable)
            }
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }

    fn get_retry_after(&self) -> Option<Duration> {
        match *self {
            Self::RateLimited { retry_after } | Self::TransferInProgress { retry_after } => {
                Some(retry_after)
            }
            Self::LyricsUnavailable { retry_after } => retry_after,
            _ => None,
        }
    }

    /// Logs the code and the cause, but not the message, which can quote the client's input.
    pub(crate) fn log(&self) {
        let (status, code) = self.get_status_and_code();
        let status = status.as_u16();
        match self {
            Self::DatabaseUnavailable(cause) => tracing::error!(status, ?code, %cause),
            Self::Internal(cause) => tracing::error!(status, ?code, cause = format!("{cause:#}")),
            _ => tracing::info!(status, ?code),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        if let Some(retry_after) = self.get_retry_after() {
            let seconds = retry_after.as_millis().div_ceil(1000).max(1);
            response.insert_header((header::RETRY_AFTER, seconds.to_string()));
        }
        response.json(ErrorBody {
            code,
            message: self.to_string(),
        })
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_outage(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}
