use std::collections::HashMap;
use std::path::Path;

use anyhow::Context;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use strumleaf_server::accounts::{Email, Password, create_user, find_user};
use strumleaf_server::entitlements::set_entitlement;
use strumleaf_server::state::AppState;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TestLogin {
    email: String,
    password: String,
    expires_in_days: Option<i64>,
}

/// Creates the missing accounts, and sets each subscription relative to the current time.
pub async fn seed_test_logins(state: &AppState, path: &Path) -> anyhow::Result<()> {
    let json = std::fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    let logins: HashMap<String, TestLogin> = serde_json::from_slice(&json)?;

    for login in logins.values() {
        let email = Email::parse(&login.email)?;
        let user = match find_user(&state.pool, &email).await? {
            Some(user) => user,
            None => {
                let password = Password::parse(&login.password)?;
                let password_hash = state.password_hasher.hash_password(password).await?;
                create_user(&state.pool, &email, &password_hash).await?
            }
        };
        let expires_at = login
            .expires_in_days
            .map(|days| Utc::now() + TimeDelta::days(days));
        set_entitlement(&state.pool, user.id, expires_at).await?;
    }
    Ok(())
}
