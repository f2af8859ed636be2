use std::num::NonZeroU16;

use actix_web::http::header::{ContentType, ETag, EntityTag};
use actix_web::{HttpRequest, HttpResponse, HttpResponseBuilder, get, put, web};
use serde::Deserialize;
use utoipa::IntoParams;

use super::download::{Backup, spool_download};
use super::payload::BackupPayload;
use super::precondition::Precondition;
use super::store::{BackupMetadata, NewBackup, find_backup, find_metadata, save_backup};
use super::upload::SpooledUpload;
use crate::accounts::AuthenticatedUser;
use crate::entitlements::load_entitlement;
use crate::error::{ApiError, ErrorBody};
use crate::state::AppState;
use crate::text::parse_single_line;

const MAX_DEVICE_NAME_LENGTH: usize = 120;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct UploadQuery {
    /// The payload's schema version.
    #[param(value_type = u16, minimum = 1)]
    schema_version: NonZeroU16,
    #[param(max_length = 120)]
    device_name: String,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct RestoreQuery {
    /// The newest schema version that the caller can read.
    #[param(value_type = u16, minimum = 1)]
    schema_version: NonZeroU16,
}

/// Replaces the backup atomically. The body is the payload, under 20,000,000 bytes.
#[utoipa::path(
    tag = "backups",
    security(("bearer" = [])),
    params(
        UploadQuery,
        ("If-Match" = Option<String>, Header, nullable = false, description = "The stored revision, in double quotes"),
        ("If-None-Match" = Option<String>, Header, nullable = false, description = "`*` for the first backup"),
    ),
    request_body = BackupPayload,
    responses(
        (status = 200, description = "The backup is stored", body = BackupMetadata),
        (status = 403, description = "`subscription_required` or `subscription_expired`", body = ErrorBody),
        (status = 408, description = "`upload_timeout`", body = ErrorBody),
        (status = 409, description = "`schema_too_new`", body = ErrorBody),
        (status = 412, description = "`revision_mismatch`", body = ErrorBody),
        (status = 413, description = "`payload_too_large`", body = ErrorBody),
        (status = 422, description = "`invalid_payload`", body = ErrorBody),
        (status = 428, description = "`precondition_required`", body = ErrorBody),
        (status = 429, description = "`transfer_in_progress`", body = ErrorBody),
    ),
)]
#[put("/backup")]
pub async fn put_backup(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    request: HttpRequest,
    query: web::Query<UploadQuery>,
    body: web::Payload,
) -> Result<HttpResponse, ApiError> {
    load_entitlement(&state.pool, user.id)
        .await?
        .check_upload_allowed()?;
    let device_name = parse_single_line("deviceName", &query.device_name, MAX_DEVICE_NAME_LENGTH)?;
    let precondition = Precondition::from_headers(request.headers())?;

    let limits = &state.transfer_limits;
    let _guard = limits.uploads.start_transfer(user.id)?;
    let upload = SpooledUpload::receive_body(&request, body, limits.upload_idle_timeout).await?;

    let _permit = limits.acquire_memory_permit().await?;
    let backup = NewBackup {
        user_id: user.id,
        schema_version: query.schema_version.get().into(),
        device_name,
        payload: upload.load_payload().await?,
    };
    let metadata = save_backup(&state.pool, &backup, precondition).await?;
    Ok(start_response(&metadata).json(metadata))
}

/// Returns the backup, with `Content-Length`. Allowed until 30 days after the subscription expires.
#[utoipa::path(
    tag = "backups",
    security(("bearer" = [])),
    params(RestoreQuery),
    responses(
        (status = 200, description = "The backup", body = Backup),
        (status = 403, description = "`subscription_required` or `restore_period_ended`", body = ErrorBody),
        (status = 404, description = "`backup_not_found`", body = ErrorBody),
        (status = 409, description = "`schema_too_new`", body = ErrorBody),
        (status = 429, description = "`transfer_in_progress`", body = ErrorBody),
    ),
)]
#[get("/backup")]
pub async fn get_backup(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    query: web::Query<RestoreQuery>,
) -> Result<HttpResponse, ApiError> {
    load_entitlement(&state.pool, user.id)
        .await?
        .check_restore_allowed()?;
    let guard = state.transfer_limits.downloads.start_transfer(user.id)?;

    let _permit = state.transfer_limits.acquire_memory_permit().await?;
    let backup = find_backup(&state.pool, user.id)
        .await?
        .ok_or(ApiError::BackupNotFound)?;
    backup
        .metadata
        .check_schema_version(query.schema_version.get().into())?;
    Ok(start_response(&backup.metadata)
        .content_type(ContentType::json())
        .body(spool_download(backup, guard).await?))
}

/// Describes the backup without reading its payload.
#[utoipa::path(
    tag = "backups",
    security(("bearer" = [])),
    params(RestoreQuery),
    responses(
        (status = 200, description = "The backup's metadata", body = BackupMetadata),
        (status = 403, description = "`subscription_required` or `restore_period_ended`", body = ErrorBody),
        (status = 404, description = "`backup_not_found`", body = ErrorBody),
        (status = 409, description = "`schema_too_new`", body = ErrorBody),
    ),
)]
#[get("/backup/metadata")]
pub async fn get_backup_metadata(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    query: web::Query<RestoreQuery>,
) -> Result<HttpResponse, ApiError> {
    load_entitlement(&state.pool, user.id)
        .await?
        .check_restore_allowed()?;
    let metadata = find_metadata(&state.pool, user.id)
        .await?
        .ok_or(ApiError::BackupNotFound)?;
    metadata.check_schema_version(query.schema_version.get().into())?;
    Ok(start_response(&metadata).json(metadata))
}

fn start_response(metadata: &BackupMetadata) -> HttpResponseBuilder {
    let mut response = HttpResponse::Ok();
    response.insert_header(ETag(EntityTag::new_strong(metadata.revision.to_string())));
    response
}
