use std::io::{Read, Seek};
use std::time::Duration;

use actix_web::http::header::ContentLength;
use actix_web::{HttpMessage, HttpRequest, web};
use anyhow::Context;
use futures_util::StreamExt;
use tokio::fs::File;
use tokio::io::AsyncWriteExt;
use tokio::time::timeout;

use super::payload::{ValidPayload, parse_payload};
use crate::error::ApiError;

const MAX_PAYLOAD_BYTES: usize = 20_000_000 - 1;

/// A completely received request body, in an unnamed temporary file.
pub struct SpooledUpload(std::fs::File);

impl SpooledUpload {
    pub async fn receive_body(
        request: &HttpRequest,
        mut body: web::Payload,
        idle_timeout: Duration,
    ) -> Result<Self, ApiError> {
        if let Some(ContentLength(declared_size)) = request.get_header() {
            check_size(declared_size)?;
        }

        let mut file =
            File::from_std(tempfile::tempfile().context("cannot create the upload file")?);
        let mut received_size = 0;
        while let Some(chunk) = timeout(idle_timeout, body.next())
            .await
            .map_err(|_| ApiError::UploadTimeout)?
        {
            let chunk = chunk.map_err(|error| ApiError::InvalidRequest(error.to_string()))?;
            received_size += chunk.len();
            check_size(received_size)?;
            file.write_all(&chunk)
                .await
                .context("cannot write the upload file")?;
        }
        file.flush().await.context("cannot write the upload file")?;
        Ok(Self(file.into_std().await))
    }

    /// Reads the file into memory and validates it, off the worker thread.
    pub async fn load_payload(self) -> Result<ValidPayload, ApiError> {
        web::block(move || parse_payload(self.read_bytes().context("cannot read the upload file")?))
            .await
            .context("the payload parser did not finish")?
    }

    fn read_bytes(mut self) -> std::io::Result<Vec<u8>> {
        let mut bytes = Vec::new();
        self.0.rewind()?;
        self.0.read_to_end(&mut bytes)?;
        Ok(bytes)
    }
}

fn check_size(size_bytes: usize) -> Result<(), ApiError> {
    if size_bytes > MAX_PAYLOAD_BYTES {
        return Err(ApiError::PayloadTooLarge {
            max_bytes: MAX_PAYLOAD_BYTES,
        });
    }
    Ok(())
}
