use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::accounts::Email;

const SMTP_TIMEOUT: Duration = Duration::from_secs(30);

/// A plain-text message.
#[derive(Clone)]
pub struct Mail {
    pub to: Email,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged, so it must not contain the recipient's address.
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL must have the form smtps://USER:PASSWORD@HOST:PORT")?
            .build();
        Ok(Self { transport, from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, mail.to.into()))
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server did not answer")?
            .map_err(redact_smtp_reply)?;
        Ok(())
    }
}

/// Keeps only the code of a negative reply, whose text usually quotes the recipient.
fn redact_smtp_reply(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(code) => anyhow!("the SMTP server refused the message with code {code}"),
        None => error.into(),
    }
}
