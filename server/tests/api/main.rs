//! Tests of the server binary through HTTP and its command line, on real PostgreSQL.

mod accounts;
mod backup_access;
mod backup_revisions;
mod backup_storage;
mod backup_transfers;
mod bad_input;
mod command_line;
mod entitlements;
mod import;
mod operations;
mod password_reset;
mod payloads;
mod rate_limits;
#[path = "../support/mod.rs"]
mod support;
mod tokens;
