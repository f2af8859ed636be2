//! The HTTP server, and what the routes of all features share.

mod address_limiter;
mod openapi;

use std::net::TcpListener;

use actix_web::dev::Server;
use actix_web::error::JsonPayloadError;
use actix_web::http::header;
use actix_web::middleware::DefaultHeaders;
use actix_web::{App, HttpResponse, HttpServer, web};
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

pub(crate) use self::address_limiter::AddressLimiter;
pub use self::openapi::render_openapi;
use crate::cleanup::run_cleanup_loop;
use crate::error::ApiError;
use crate::logging::RequestSpan;
use crate::state::AppState;
use crate::{accounts, backups, entitlements, health, lyrics};

/// Applies to every route except the backup upload.
const MAX_JSON_BODY_BYTES: usize = 8192;

/// Serves the API, and whatever `configure_app` adds, once the returned future is awaited.
pub fn start_server(
    listener: TcpListener,
    state: AppState,
    configure_app: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
) -> std::io::Result<Server> {
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let state = web::Data::new(state);
    tokio::spawn(run_cleanup_loop(state.clone()));

    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(register_routes)
            .into_app()
            .configure(configure_app.clone())
            .default_service(web::to(refuse_unknown_route))
            .app_data(state.clone())
            .app_data(create_json_config())
            .app_data(create_query_config())
            .wrap(DefaultHeaders::new().add((header::CACHE_CONTROL, "no-store")))
            .wrap(TracingLogger::<RequestSpan>::new())
    });
    Ok(server.tcp_nodelay(true).listen(listener)?.run())
}

fn register_routes(config: &mut ServiceConfig) {
    config
        .configure(accounts::register_routes)
        .configure(backups::register_routes)
        .configure(lyrics::register_routes)
        .service(entitlements::get_entitlement)
        .service(health::get_health);
}

async fn refuse_unknown_route() -> Result<HttpResponse, ApiError> {
    Err(ApiError::RouteNotFound)
}

fn create_json_config() -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(MAX_JSON_BODY_BYTES)
        .error_handler(|error, _| match error {
            JsonPayloadError::Overflow { limit }
            | JsonPayloadError::OverflowKnownLength { limit, .. } => {
                ApiError::PayloadTooLarge { max_bytes: limit }.into()
            }
            _ => ApiError::InvalidRequest(error.to_string()).into(),
        })
}

fn create_query_config() -> web::QueryConfig {
    web::QueryConfig::default()
        .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into())
}
