use std::process::Command;

use crate::support::{TestDatabase, create_command, create_server_command};

fn read_startup_error(command: &mut Command) -> String {
    let output = command.output().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[test]
fn the_committed_openapi_document_is_current() {
    let output = create_command("openapi").output().unwrap();

    let generated: serde_json::Value = serde_json::from_slice(&output.stdout).unwrap();
    let committed: serde_json::Value =
        serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    assert!(
        generated == committed,
        "openapi.json is stale: run `cargo run -- openapi > openapi.json`"
    );
}

#[tokio::test]
async fn the_required_settings_have_no_default() {
    let database = TestDatabase::create().await;

    for name in ["DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"] {
        let error = read_startup_error(create_server_command(&database).env_remove(name));
        assert!(error.contains(name), "{error}");
    }
}

#[tokio::test]
async fn an_invalid_secret_setting_is_named_but_not_printed() {
    let database = TestDatabase::create().await;

    for name in ["DATABASE_URL", "JWT_SECRET", "SMTP_URL"] {
        let error = read_startup_error(create_server_command(&database).env(name, "hunter2"));
        assert!(
            error.contains(name) && !error.contains("hunter2"),
            "{error}"
        );
    }
}

#[test]
fn an_unreachable_database_is_named_without_its_password() {
    let mut command = create_command("set-entitlement");
    command
        .args(["ada@example.com", "--revoke"])
        .env("DATABASE_URL", "postgres://ada:hunter2@127.0.0.1:0/songs");

    let error = read_startup_error(&mut command);

    assert!(
        error.contains("ada@127.0.0.1:0/songs") && error.contains("set DATABASE_URL"),
        "{error}"
    );
    assert!(!error.contains("hunter2"), "{error}");
}
