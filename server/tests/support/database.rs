use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, PgConnection, Postgres};
use strumleaf_server::database::{parse_database_url, run_with_connection_help};
use url::Url;
use uuid::Uuid;

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let mut url = get_dev_database_url();
        url.set_path(&format!("strumleaf_test_{}", Uuid::new_v4().simple()));
        let options = parse_database_url(url.as_str()).unwrap();
        // Only the first contact has a timeout; CREATE DATABASE can be slow on a busy disk.
        run_with_connection_help(&options, Postgres::database_exists(url.as_str()))
            .await
            .unwrap_or_else(|error| panic!("{error}"));
        Postgres::create_database(url.as_str()).await.unwrap();
        Self { url }
    }

    pub async fn connect(&self) -> PgConnection {
        PgConnection::connect(self.url.as_str()).await.unwrap()
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql)
            .execute(&mut self.connect().await)
            .await
            .unwrap();
    }

    pub async fn count_rows(&self, table: &'static str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&mut self.connect().await)
            .await
            .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // A runtime cannot be blocked on from inside another, so this takes a thread of its own.
        let url = self.url.to_string();
        let thread = std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(Postgres::force_drop_database(&url))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop the database {}: {error}", self.url.path());
        }
    }
}

/// Resolves `DATABASE_URL` as the dev server does.
fn get_dev_database_url() -> Url {
    let find_in_env_files = || {
        ["../.env", "../dev/server.env"]
            .into_iter()
            .filter_map(|path| dotenvy::from_path_iter(path).ok())
            .flatten()
            .map(Result::unwrap)
            .find_map(|(name, value)| (name == "DATABASE_URL").then_some(value))
    };
    let url = std::env::var("DATABASE_URL")
        .ok()
        .or_else(find_in_env_files);
    url.expect("DATABASE_URL is not set").parse().unwrap()
}
