//! Routes that exist only in the dev server.

use actix_web::{HttpResponse, get, put, web};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::json;
use strumleaf_server::accounts::{AuthenticatedUser, Email};
use strumleaf_server::entitlements::{Entitlement, set_entitlement};
use strumleaf_server::error::ApiError;
use strumleaf_server::state::AppState;

use crate::fake_mailer::FakeMailer;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EntitlementUpdate {
    expires_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

/// Stands in for a store's purchase notification; the app's fake `Billing` calls it.
#[put("/dev/entitlement")]
pub async fn put_entitlement(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: web::Json<EntitlementUpdate>,
) -> Result<web::Json<Entitlement>, ApiError> {
    Ok(web::Json(
        set_entitlement(&state.pool, user.id, body.expires_at).await?,
    ))
}

/// Returns the last mail to an address as `{ to, subject, body }`, or `null` before the first.
#[get("/dev/mail")]
pub async fn get_last_mail(
    mailer: web::Data<FakeMailer>,
    query: web::Query<MailQuery>,
) -> Result<HttpResponse, ApiError> {
    let mail = mailer.get_last_mail(&Email::parse(&query.to)?);
    Ok(HttpResponse::Ok().json(
        mail.map(
            |mail| json!({ "to": mail.to.as_str(), "subject": mail.subject, "body": mail.body }),
        ),
    ))
}
