use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpSocket, TcpStream};

use super::TestUser;

/// Keeps the kernel from accepting a whole download on behalf of a client that does not read.
const RECEIVE_BUFFER_BYTES: u32 = 16 * 1024;

/// A request on a plain socket, for clients that are slow, stall or disconnect.
pub struct RawRequest {
    pub stream: BufReader<TcpStream>,
}

impl RawRequest {
    /// Sends the head of an upload, and none of its body.
    pub async fn start_upload(
        user: &TestUser<'_>,
        revision: Option<&str>,
        size_bytes: usize,
    ) -> Self {
        let precondition = match revision {
            Some(revision) => format!("If-Match: \"{revision}\""),
            None => "If-None-Match: *".to_owned(),
        };
        let headers = format!("{precondition}\r\nContent-Length: {size_bytes}\r\n");
        Self::send_head(
            user,
            "PUT /backup?schemaVersion=1&deviceName=Tablet",
            &headers,
        )
        .await
    }

    pub async fn start_download(user: &TestUser<'_>) -> Self {
        Self::send_head(user, "GET /backup?schemaVersion=1", "").await
    }

    async fn send_head(user: &TestUser<'_>, method_and_path: &str, headers: &str) -> Self {
        let socket = TcpSocket::new_v4().unwrap();
        socket.set_recv_buffer_size(RECEIVE_BUFFER_BYTES).unwrap();
        let stream = BufReader::new(socket.connect(user.app.address).await.unwrap());
        let head = format!(
            "{method_and_path} HTTP/1.1\r\nHost: localhost\r\n\
             Authorization: Bearer {}\r\n{headers}\r\n",
            user.token
        );
        let mut request = Self { stream };
        request.send_bytes(head.as_bytes()).await;
        request
    }

    pub async fn send_bytes(&mut self, bytes: &[u8]) {
        self.stream.write_all(bytes).await.unwrap();
    }

    /// Reads the response's head, and returns its status and `Content-Length`.
    pub async fn read_head(&mut self) -> (u16, usize) {
        let mut head = String::new();
        while !head.ends_with("\r\n\r\n") {
            assert_ne!(
                self.stream.read_line(&mut head).await.unwrap(),
                0,
                "head: {head}"
            );
        }
        let status = head.split(' ').nth(1).unwrap();
        let length = head
            .lines()
            .find_map(|line| line.strip_prefix("content-length: "));
        (status.parse().unwrap(), length.unwrap().parse().unwrap())
    }

    /// Reads an error response, and returns its status and `code`.
    pub async fn read_error(&mut self) -> (u16, String) {
        let (status, length) = self.read_head().await;
        let mut body = vec![0; length];
        self.stream.read_exact(&mut body).await.unwrap();
        let body: serde_json::Value = serde_json::from_slice(&body).unwrap();
        (status, body["code"].as_str().unwrap_or_default().to_owned())
    }
}
