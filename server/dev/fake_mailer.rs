use std::collections::HashMap;
use std::sync::Mutex;

use async_trait::async_trait;
use strumleaf_server::accounts::Email;
use strumleaf_server::mail::{Mail, Mailer};

/// Logs each mail instead of sending it, and keeps the last one per recipient.
#[derive(Default)]
pub struct FakeMailer {
    last_mails: Mutex<HashMap<Email, Mail>>,
}

impl FakeMailer {
    pub fn get_last_mail(&self, to: &Email) -> Option<Mail> {
        self.last_mails.lock().unwrap().get(to).cloned()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        tracing::info!(
            "mail to {}: {}\n{}",
            mail.to.as_str(),
            mail.subject,
            mail.body
        );
        self.last_mails
            .lock()
            .unwrap()
            .insert(mail.to.clone(), mail);
        Ok(())
    }
}
