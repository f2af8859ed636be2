//! Database outages, cleanup and logs.

use std::net::SocketAddr;

use serde_json::json;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

use crate::password_reset::request_code;
use crate::payloads::{create_payload, download_payload};
use crate::support::{PASSWORD, TestApp, TestDatabase, assert_error, wait_for};

/// Forwards connections to PostgreSQL while `is_online` is true, and closes them otherwise.
async fn start_database_proxy(url: &Url, is_online: watch::Receiver<bool>) -> SocketAddr {
    let upstream_address = format!("{}:{}", url.host_str().unwrap(), url.port().unwrap_or(5432));
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(async move {
        while let Ok((mut client, _)) = listener.accept().await {
            let mut upstream = TcpStream::connect(&upstream_address).await.unwrap();
            let mut is_online = is_online.clone();
            tokio::spawn(async move {
                tokio::select! {
                    biased;
                    _ = is_online.wait_for(|is_online| !is_online) => {}
                    _ = tokio::io::copy_bidirectional(&mut client, &mut upstream) => {}
                }
            });
        }
    });
    address
}

#[tokio::test]
async fn the_server_answers_503_while_postgresql_is_down_and_recovers() {
    let database = TestDatabase::create().await;
    let (is_online, receiver) = watch::channel(true);
    let proxy_address = start_database_proxy(&database.url, receiver).await;
    let mut proxy_url = database.url.clone();
    proxy_url.set_ip_host(proxy_address.ip()).unwrap();
    proxy_url.set_port(Some(proxy_address.port())).unwrap();
    let app = TestApp::start_on_database(database, &[("DATABASE_URL", proxy_url.as_str())]).await;
    let user = app.create_subscriber().await;
    let revision = user.store_backup(None, create_payload("Old")).await;

    is_online.send(false).unwrap();
    let responses = tokio::join!(
        app.get_path("/health"),
        app.sign_in(&user.email, PASSWORD),
        user.put_backup(Some(&revision), create_payload("New")),
    );
    for response in <[_; 3]>::from(responses) {
        assert_error(response, 503, "database_unavailable").await;
    }

    is_online.send(true).unwrap();
    assert_eq!(app.get_path("/health").await.status(), 200);
    assert_eq!(download_payload(&user).await, create_payload("Old"));
}

#[tokio::test]
async fn cleanup_deletes_expired_rows_and_keeps_current_ones() {
    let app = TestApp::start().await;
    request_code(&app.create_user().await).await;
    app.database
        .execute_sql(
            "UPDATE tokens SET expires_at = now();
             UPDATE reset_codes SET expires_at = now();
             UPDATE throttles SET expires_at = now();",
        )
        .await;
    request_code(&app.create_user().await).await;

    let app = app.restart(&[]).await;

    for table in ["tokens", "reset_codes", "throttles"] {
        let count_rows =
            async || Some(app.database.count_rows(table).await).filter(|&count| count < 2);
        assert_eq!(
            wait_for("the cleanup", count_rows).await,
            1,
            "table {table}"
        );
    }
}

#[tokio::test]
async fn the_log_holds_no_secrets_or_personal_data() {
    let app = TestApp::start().await;
    let user = app.create_subscriber().await;
    let code = request_code(&user).await;
    user.store_backup(None, create_payload("Song")).await;
    app.post_json("/auth/sign-in", json!(user.email)).await;
    app.get_path("/import/search?title=Shenandoah").await;

    let log = app.process.read_log();

    assert!(log.contains("/import/search"), "{log}");
    for text in [
        &user.email,
        PASSWORD,
        &user.token,
        &code,
        "Tablet",
        "Shenandoah",
    ] {
        assert!(!log.contains(text), "the log contains {text}: {log}");
    }
}
