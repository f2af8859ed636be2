//! Sign-up, sign-in, sign-out, password reset and account deletion.

mod email;
mod keys;
mod password;
mod password_reset;
mod routes;
mod sessions;
mod throttle;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::email::Email;
pub(crate) use self::keys::Keys;
pub use self::password::{Password, PasswordHasher};
pub use self::sessions::AuthenticatedUser;
pub use self::users::{User, create_user, find_user};

pub(crate) fn register_routes(config: &mut ServiceConfig) {
    config
        .service(routes::sign_up)
        .service(routes::sign_in)
        .service(routes::sign_out)
        .service(routes::delete_account)
        .service(password_reset::request_password_reset)
        .service(password_reset::confirm_password_reset);
}
