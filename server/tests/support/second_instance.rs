use std::net::SocketAddr;

use reqwest::{RequestBuilder, Response};

use super::process::ServerProcess;
use super::{TestDatabase, create_server_command};

/// Another server on the same database, as behind a load balancer.
pub struct SecondInstance {
    _process: ServerProcess,
    address: SocketAddr,
}

impl SecondInstance {
    pub async fn start(database: &TestDatabase) -> Self {
        let process = ServerProcess::spawn(create_server_command(database));
        Self {
            address: process.wait_for_address().await,
            _process: process,
        }
    }

    /// Sends here a request that was built for the first instance.
    pub async fn send_request(&self, builder: RequestBuilder) -> Response {
        let (client, request) = builder.build_split();
        let mut request = request.unwrap();
        request
            .url_mut()
            .set_port(Some(self.address.port()))
            .unwrap();
        client.execute(request).await.unwrap()
    }
}
