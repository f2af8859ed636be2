use aws_lc_rs::hmac;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

const MIN_SECRET_BYTES: usize = 32;
const TOKEN_ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    /// The token's row in the `tokens` table.
    jti: Uuid,
    exp: i64,
}

/// The keys that come from `JWT_SECRET`.
pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    digest_key: hmac::Key,
}

impl Keys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_SECRET_BYTES} bytes"
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            // A distinct key, so that no digest is a valid token signature.
            digest_key: hmac::Key::new(hmac::HMAC_SHA256, format!("digest:{secret}").as_bytes()),
        })
    }

    pub fn encode_token(
        &self,
        token_id: Uuid,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            jti: token_id,
            exp: expires_at.timestamp(),
        };
        Ok(jsonwebtoken::encode(
            &Header::new(TOKEN_ALGORITHM),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the ID of a token that is correctly signed and has not expired.
    pub fn decode_token(&self, token: &str) -> Option<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &Validation::new(TOKEN_ALGORITHM))
            .ok()
            .map(|token| token.claims.jti)
    }

    /// Keyed, because a plain hash of a short code or an address is reversed by enumeration.
    pub fn compute_digest(&self, text: &str) -> Vec<u8> {
        hmac::sign(&self.digest_key, text.as_bytes())
            .as_ref()
            .to_vec()
    }
}
