use std::sync::Arc;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use argon2::{Algorithm, Argon2, Params, Version};
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::error::ApiError;

const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 128;

const MEMORY_COST_KIB: u32 = 19_456;
const ITERATION_COUNT: u32 = 2;
const LANE_COUNT: u32 = 1;

/// Each hash occupies one core and `MEMORY_COST_KIB` of memory.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct Password(String);

impl Password {
    pub fn parse(text: &str) -> Result<Self, ApiError> {
        let length = text.chars().count();
        if !(MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH).contains(&length) || text.contains('\0') {
            return Err(ApiError::InvalidPassword {
                min_length: MIN_PASSWORD_LENGTH,
                max_length: MAX_PASSWORD_LENGTH,
            });
        }
        Ok(Self(text.to_owned()))
    }
}

/// Argon2id, off the worker threads and with bounded concurrency.
pub struct PasswordHasher {
    argon2: Argon2<'static>,
    permits: Arc<Semaphore>,
    dummy_hash: PasswordHash,
}

impl PasswordHasher {
    pub(crate) fn new() -> anyhow::Result<Self> {
        let params = Params::new(MEMORY_COST_KIB, ITERATION_COUNT, LANE_COUNT, None)?;
        let argon2 = Argon2::new(Algorithm::Argon2id, Version::V0x13, params);
        Ok(Self {
            dummy_hash: argon2.hash_password(Uuid::new_v4().as_bytes())?,
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
            argon2,
        })
    }

    pub async fn hash_password(&self, password: Password) -> anyhow::Result<String> {
        let hash = self
            .run_blocking(move |argon2| argon2.hash_password(password.0.as_bytes()))
            .await??;
        Ok(hash.to_string())
    }

    /// Without a `stored_hash` it fails in the same time, so timing does not reveal an account.
    pub(super) async fn verify_password(
        &self,
        password: Password,
        stored_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let hash = match stored_hash {
            Some(stored_hash) => PasswordHash::new(stored_hash)?,
            None => self.dummy_hash.clone(),
        };
        self.run_blocking(move |argon2| {
            argon2.verify_password(password.0.as_bytes(), &hash).is_ok()
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        job: impl FnOnce(Argon2) -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let argon2 = self.argon2.clone();
        let task = tokio::task::spawn_blocking(move || {
            // The job owns the permit, because it keeps running when the request is dropped.
            let _permit = permit;
            job(argon2)
        });
        Ok(task.await?)
    }
}
