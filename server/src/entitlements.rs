//! The backup subscription. No route writes it, so a client cannot grant itself one.

use actix_web::{get, web};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::AuthenticatedUser;
use crate::error::ApiError;
use crate::state::AppState;

const RESTORE_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    backup_active: bool,
    /// Null without a subscription, and in the past when it has lapsed.
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
}

impl Entitlement {
    fn new(expires_at: Option<DateTime<Utc>>) -> Self {
        Self {
            backup_active: expires_at.is_some_and(|expires_at| expires_at > Utc::now()),
            expires_at,
        }
    }

    pub(crate) fn check_upload_allowed(&self) -> Result<(), ApiError> {
        match self.expires_at {
            None => Err(ApiError::SubscriptionRequired),
            Some(_) if self.backup_active => Ok(()),
            Some(_) => Err(ApiError::SubscriptionExpired),
        }
    }

    pub(crate) fn check_restore_allowed(&self) -> Result<(), ApiError> {
        match self.expires_at {
            None => Err(ApiError::SubscriptionRequired),
            Some(expires_at) if Utc::now() - expires_at <= RESTORE_PERIOD => Ok(()),
            Some(_) => Err(ApiError::RestorePeriodEnded),
        }
    }
}

/// Returns the state of the account's subscription.
#[utoipa::path(
    tag = "entitlements",
    security(("bearer" = [])),
    responses((status = 200, description = "The subscription", body = Entitlement)),
)]
#[get("/entitlement")]
pub(crate) async fn get_entitlement(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> Result<web::Json<Entitlement>, ApiError> {
    Ok(web::Json(load_entitlement(&state.pool, user.id).await?))
}

pub(crate) async fn load_entitlement(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Entitlement> {
    let expires_at = sqlx::query_scalar!(
        "SELECT expires_at FROM entitlements WHERE user_id = $1",
        user_id
    )
    .fetch_optional(pool)
    .await?;
    Ok(Entitlement::new(expires_at.flatten()))
}

/// Sets the end of the subscription; `None` removes the subscription.
pub async fn set_entitlement(
    pool: &PgPool,
    user_id: Uuid,
    expires_at: Option<DateTime<Utc>>,
) -> sqlx::Result<Entitlement> {
    sqlx::query_scalar!(
        "INSERT INTO entitlements (user_id, expires_at) VALUES ($1, $2)
         ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at
         RETURNING expires_at",
        user_id,
        expires_at,
    )
    .fetch_one(pool)
    .await
    .map(Entitlement::new)
}
