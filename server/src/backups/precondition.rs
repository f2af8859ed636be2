use actix_web::http::header::{self, HeaderMap};
use uuid::Uuid;

use crate::error::ApiError;

/// What the client believes to be stored. It keeps a device from overwriting a backup unseen.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Precondition {
    NoBackup,
    Revision(Uuid),
}

impl Precondition {
    pub fn from_headers(headers: &HeaderMap) -> Result<Self, ApiError> {
        match (
            headers.get(header::IF_MATCH),
            headers.get(header::IF_NONE_MATCH),
        ) {
            (Some(tag), None) => String::from_utf8_lossy(tag.as_bytes())
                .trim_matches('"')
                .parse()
                .map(Self::Revision)
                .map_err(|_| ApiError::RevisionMismatch),
            (None, Some(tag)) if tag == "*" => Ok(Self::NoBackup),
            _ => Err(ApiError::PreconditionRequired),
        }
    }
}
