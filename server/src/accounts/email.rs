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

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn case_and_surrounding_whitespace_are_normalized(
            address in "[a-zA-Z0-9+_'-]{1,20}@[a-zA-Z]{1,20}\\.com",
            padding in "[ \t\n]{0,3}",
        ) {
            let email = Email::parse(&format!("{padding}{address}{padding}")).unwrap();

            prop_assert_eq!(email.as_str(), address.to_lowercase());
        }

        #[test]
        fn a_mail_header_delimiter_is_refused(
            text in "\"?[a-z]{1,5}[\\x00\r\n <>,;:][a-z]{1,5}\"?@example\\.com|ada@\\[?ex[\\x00\r\n <>,;]ample\\.com\\]?",
        ) {
            prop_assert!(Email::parse(&text).is_err());
        }
    }
}
