use std::net::SocketAddr;
use std::process::{Child, Command};

use tempfile::NamedTempFile;

use super::wait_for;

pub fn create_command(subcommand: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_strumleaf-server"));
    command
        .arg(subcommand)
        .env_remove("RUST_LOG")
        .env("NO_PROXY", "127.0.0.1");
    command
}

/// A running server that is killed when this value is dropped.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub fn spawn(mut command: Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = command.stderr(log_file.reopen().unwrap()).spawn().unwrap();
        Self { child, log_file }
    }

    pub async fn wait_for_address(&self) -> SocketAddr {
        wait_for("the server to listen", async || {
            let log = self.read_log();
            let (_, remainder) = log.split_once("listening on http://")?;
            remainder.split_once('\n')?.0.parse().ok()
        })
        .await
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    #[allow(dead_code, reason = "only the benchmark uses it")]
    pub fn get_id(&self) -> u32 {
        self.child.id()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        let _ = self.child.kill();
        let _ = self.child.wait();
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_log());
        }
    }
}
