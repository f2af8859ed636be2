use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

use crate::config::ServerConfig;
use crate::error::ApiError;

const MAX_UPLOADS_PER_ACCOUNT: usize = 1;
const MAX_DOWNLOADS_PER_ACCOUNT: usize = 4;
const MAX_PAYLOADS_IN_MEMORY: usize = 2;
const TRANSFER_RETRY_AFTER: Duration = Duration::from_secs(5);

/// Bounds the memory and the temporary files that backups take on this instance.
pub struct TransferLimits {
    pub(super) uploads: TransferCounter,
    pub(super) downloads: TransferCounter,
    pub(super) upload_idle_timeout: Duration,
    memory_permits: Semaphore,
}

impl TransferLimits {
    pub fn new(config: &ServerConfig) -> Self {
        Self {
            uploads: TransferCounter::new(MAX_UPLOADS_PER_ACCOUNT),
            downloads: TransferCounter::new(MAX_DOWNLOADS_PER_ACCOUNT),
            upload_idle_timeout: Duration::from_secs(
                config.upload_idle_timeout_seconds.get().into(),
            ),
            memory_permits: Semaphore::new(MAX_PAYLOADS_IN_MEMORY),
        }
    }

    /// Hold the permit while a whole payload is in memory, and never while waiting for a client.
    pub(super) async fn acquire_memory_permit(&self) -> anyhow::Result<SemaphorePermit<'_>> {
        Ok(self.memory_permits.acquire().await?)
    }
}

/// Counts each account's running transfers.
#[derive(Clone)]
pub struct TransferCounter {
    counts: Arc<Mutex<HashMap<Uuid, usize>>>,
    max_count: usize,
}

/// Counts as a running transfer until it is dropped.
pub struct TransferGuard {
    counter: TransferCounter,
    user_id: Uuid,
}

impl TransferCounter {
    fn new(max_count: usize) -> Self {
        Self {
            counts: Arc::default(),
            max_count,
        }
    }

    pub fn start_transfer(&self, user_id: Uuid) -> Result<TransferGuard, ApiError> {
        let mut counts = self.lock_counts();
        let count = counts.entry(user_id).or_default();
        if *count == self.max_count {
            return Err(ApiError::TransferInProgress {
                retry_after: TRANSFER_RETRY_AFTER,
            });
        }
        *count += 1;
        Ok(TransferGuard {
            counter: self.clone(),
            user_id,
        })
    }

    fn lock_counts(&self) -> MutexGuard<'_, HashMap<Uuid, usize>> {
        self.counts.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for TransferGuard {
    fn drop(&mut self) {
        let mut counts = self.counter.lock_counts();
        match counts.get_mut(&self.user_id) {
            Some(count) if *count > 1 => *count -= 1,
            _ => drop(counts.remove(&self.user_id)),
        }
    }
}
