use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::register_routes;
use crate::error::ErrorBody;

#[derive(OpenApi)]
#[openapi(info(title = "Strumleaf API"), components(schemas(ErrorBody)))]
struct BaseDocument;

/// Renders the OpenAPI document of the routes that the server registers.
pub fn render_openapi() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(register_routes)
        .split_for_parts();

    // The derive emits a license with an empty name when the manifest has none.
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_default_responses(&mut document);
    document.to_pretty_json()
}

fn add_default_responses(document: &mut utoipa::openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description(
            "400 `invalid_request`, 401 `invalid_token`, 413 `payload_too_large`, \
             429 `rate_limited`, 500 `internal` or 503 `database_unavailable`",
        )
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();

    let operations = document
        .paths
        .paths
        .values_mut()
        .flat_map(|path| {
            [
                &mut path.get,
                &mut path.put,
                &mut path.post,
                &mut path.delete,
            ]
        })
        .flatten();
    for operation in operations {
        let responses = &mut operation.responses.responses;
        responses.insert("default".into(), response.clone().into());
    }
}
