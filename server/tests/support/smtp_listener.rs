use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::wait_for;

#[derive(Clone, Default)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    /// Headers and body, with `\n` line ends.
    pub content: String,
}

/// A minimal SMTP server. It refuses recipients whose address starts with `refused`.
pub struct SmtpListener {
    pub address: SocketAddr,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let mails = Arc::<Mutex<_>>::default();
        let shared_mails = mails.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, shared_mails.clone()));
            }
        });
        Self { address, mails }
    }

    /// Waits for a mail, and removes it from the listener.
    pub async fn take_mail(&self) -> ReceivedMail {
        wait_for("a mail", async || {
            let mut mails = self.mails.lock().unwrap();
            (!mails.is_empty()).then(|| mails.remove(0))
        })
        .await
    }
}

async fn serve_connection(
    stream: TcpStream,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = ReceivedMail::default();

    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        let mut reply = "250 OK\r\n".to_owned();
        if let Some(recipient) = line.strip_prefix("RCPT TO:") {
            let recipient = recipient.trim_matches(['<', '>']);
            if recipient.starts_with("refused") {
                reply = format!("550 <{recipient}> is unknown\r\n");
            } else {
                mail.recipients.push(recipient.to_owned());
            }
        } else if line == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.content += &format!("{line}\n");
            }
            mails.lock().unwrap().push(std::mem::take(&mut mail));
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
