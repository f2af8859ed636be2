use lettre::Address;

use crate::error::ApiError;

const MAX_EMAIL_BYTES: usize = 254;

/// A valid e-mail address, trimmed and in lower case.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct Email(Address);

impl Email {
    pub fn parse(text: &str) -> Result<Self, ApiError> {
        let text = text.trim().to_lowercase();
        // `Address` also accepts quoted local parts and address literals, which can hold anything.
        let is_forbidden = |character: char| {
            character.is_control() || character.is_whitespace() || matches!(character, '"' | '[')
        };
        if text.len() > MAX_EMAIL_BYTES || text.contains(is_forbidden) {
            return Err(ApiError::InvalidEmail);
        }
        text.parse().map(Self).map_err(|_| ApiError::InvalidEmail)
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl From<Email> for Address {
    fn from(email: Email) -> Self {
        email.0
    }
}
