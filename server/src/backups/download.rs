use std::io::{Seek, Write};

use actix_web::body::{MessageBody, SizedStream};
use actix_web::web;
use futures_util::StreamExt;
use tokio_util::io::ReaderStream;
use utoipa::ToSchema;

use super::limits::TransferGuard;
use super::payload::BackupPayload;
use super::store::{BackupMetadata, StoredBackup};

const CHUNK_BYTES: usize = 256 * 1024;

#[derive(ToSchema)]
#[expect(dead_code, reason = "documents the JSON that `write_backup` assembles")]
pub struct Backup {
    metadata: BackupMetadata,
    payload: BackupPayload,
}

/// Moves the backup to a temporary file, and returns a body of known length that streams it.
pub async fn spool_download(
    backup: StoredBackup,
    guard: TransferGuard,
) -> anyhow::Result<impl MessageBody> {
    let (file, size_bytes) = web::block(move || write_backup(&backup)).await??;
    let chunks = ReaderStream::with_capacity(tokio::fs::File::from_std(file), CHUNK_BYTES)
        // The stream owns the guard, so the transfer counts until the response ends.
        .inspect(move |_| {
            let _guard = &guard;
        });
    Ok(SizedStream::new(size_bytes, chunks))
}

/// Embeds the payload unparsed, so the client receives the bytes that it uploaded.
fn write_backup(backup: &StoredBackup) -> anyhow::Result<(std::fs::File, u64)> {
    let metadata = serde_json::to_string(&backup.metadata)?;
    let mut file = tempfile::tempfile()?;
    write!(file, r#"{{"metadata":{metadata},"payload":"#)?;
    file.write_all(backup.get_payload()?)?;
    file.write_all(b"}")?;
    let size_bytes = file.stream_position()?;
    file.rewind()?;
    Ok((file, size_bytes))
}
