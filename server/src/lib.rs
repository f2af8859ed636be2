//! Strumleaf's API: accounts, entitlements, backups and the lyrics relay.

pub mod accounts;
mod backups;
mod cleanup;
pub mod config;
pub mod database;
pub mod entitlements;
pub mod error;
mod health;
pub mod http;
pub mod logging;
pub mod lyrics;
pub mod mail;
pub mod state;
#[cfg(test)]
mod test_support;
mod text;
