use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::postgres::PgRow;
use sqlx::{FromRow, PgPool, Row};
use utoipa::ToSchema;
use uuid::Uuid;

use super::payload::ValidPayload;
use super::precondition::Precondition;
use crate::error::ApiError;

#[derive(Serialize, ToSchema, FromRow)]
#[serde(rename_all = "camelCase")]
pub struct BackupMetadata {
    /// Changes with every upload. Send it in `If-Match` to replace this backup.
    pub revision: Uuid,
    created_at: DateTime<Utc>,
    schema_version: i32,
    device_name: String,
    size_bytes: i32,
    song_count: i32,
    playlist_count: i32,
}

impl BackupMetadata {
    pub fn check_schema_version(&self, client_version: i32) -> Result<(), ApiError> {
        if self.schema_version > client_version {
            return Err(ApiError::SchemaTooNew {
                stored_version: self.schema_version,
            });
        }
        Ok(())
    }
}

pub struct NewBackup<'a> {
    pub user_id: Uuid,
    pub schema_version: i32,
    pub device_name: &'a str,
    pub payload: ValidPayload,
}

pub struct StoredBackup {
    pub metadata: BackupMetadata,
    row: PgRow,
}

impl StoredBackup {
    pub fn get_payload(&self) -> sqlx::Result<&[u8]> {
        self.row.try_get("payload")
    }
}

pub async fn find_metadata(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Option<BackupMetadata>> {
    sqlx::query_as!(
        BackupMetadata,
        "SELECT revision, created_at, schema_version, device_name, size_bytes, song_count,
             playlist_count
         FROM backups WHERE user_id = $1",
        user_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_backup(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Option<StoredBackup>> {
    // Not `query!`, which would copy the payload out of the row.
    sqlx::query("SELECT * FROM backups WHERE user_id = $1")
        .bind(user_id)
        .try_map(|row| {
            let metadata = BackupMetadata::from_row(&row)?;
            Ok(StoredBackup { metadata, row })
        })
        .fetch_optional(pool)
        .await
}

/// Writes the backup if `precondition` holds and the stored schema version is not newer. The check
/// and the write are one statement, so of two concurrent uploads at most one succeeds.
pub async fn save_backup(
    pool: &PgPool,
    backup: &NewBackup<'_>,
    precondition: Precondition,
) -> Result<BackupMetadata, ApiError> {
    let saved_metadata = match precondition {
        Precondition::NoBackup => insert_backup(pool, backup).await?,
        Precondition::Revision(revision) => replace_backup(pool, backup, revision).await?,
    };
    if let Some(metadata) = saved_metadata {
        return Ok(metadata);
    }
    if let Some(stored_metadata) = find_metadata(pool, backup.user_id).await? {
        stored_metadata.check_schema_version(backup.schema_version)?;
    }
    Err(ApiError::RevisionMismatch)
}

async fn insert_backup(
    pool: &PgPool,
    backup: &NewBackup<'_>,
) -> Result<Option<BackupMetadata>, ApiError> {
    sqlx::query_as!(
        BackupMetadata,
        "INSERT INTO backups
             (user_id, schema_version, device_name, song_count, playlist_count, payload)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (user_id) DO NOTHING
         RETURNING revision, created_at, schema_version, device_name, size_bytes, song_count,
             playlist_count",
        backup.user_id,
        backup.schema_version,
        backup.device_name,
        backup.payload.song_count,
        backup.payload.playlist_count,
        backup.payload.bytes,
    )
    .fetch_optional(pool)
    .await
    .map_err(|error| match error {
        // The account was deleted during the upload.
        sqlx::Error::Database(cause) if cause.is_foreign_key_violation() => ApiError::InvalidToken,
        error => error.into(),
    })
}

async fn replace_backup(
    pool: &PgPool,
    backup: &NewBackup<'_>,
    expected_revision: Uuid,
) -> sqlx::Result<Option<BackupMetadata>> {
    sqlx::query_as!(
        BackupMetadata,
        "UPDATE backups SET revision = DEFAULT, created_at = DEFAULT, schema_version = $2,
             device_name = $3, song_count = $4, playlist_count = $5, payload = $6
         WHERE user_id = $1 AND revision = $7 AND schema_version <= $2
         RETURNING revision, created_at, schema_version, device_name, size_bytes, song_count,
             playlist_count",
        backup.user_id,
        backup.schema_version,
        backup.device_name,
        backup.payload.song_count,
        backup.payload.playlist_count,
        backup.payload.bytes,
        expected_revision,
    )
    .fetch_optional(pool)
    .await
}
