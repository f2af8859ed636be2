//! One backup per account.
//!
//! Transfers go through temporary files, so a slow client holds neither a database connection
//! nor a payload in memory.

mod download;
mod limits;
mod payload;
mod precondition;
mod routes;
mod store;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::limits::TransferLimits;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(routes::put_backup)
        .service(routes::get_backup)
        .service(routes::get_backup_metadata);
}
