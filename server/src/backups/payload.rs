use serde::de::Error as _;
use serde::{Deserialize, Deserializer};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use crate::error::ApiError;

/// The archive. The server checks this outline and stores the bytes unchanged; the content of
/// the objects belongs to the app's `schemaVersion`.
#[derive(Deserialize, ToSchema)]
#[expect(dead_code, reason = "deserializing a field validates it")]
pub struct BackupPayload {
    #[schema(value_type = Vec<HashMap<String, serde_json::Value>>)]
    songs: Vec<OpaqueObject>,
    #[schema(value_type = Vec<HashMap<String, serde_json::Value>>)]
    playlists: Vec<OpaqueObject>,
    #[schema(value_type = Vec<HashMap<String, serde_json::Value>>)]
    entries: Vec<OpaqueObject>,
    #[schema(value_type = HashMap<String, serde_json::Value>)]
    settings: OpaqueObject,
}

/// Any JSON object. It has no size, so a list of them allocates nothing.
struct OpaqueObject;

impl<'de> Deserialize<'de> for OpaqueObject {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        // `RawValue` leaves escapes undecoded, so it accepts the lone surrogates of JSON.stringify.
        if <&RawValue>::deserialize(deserializer)?
            .get()
            .starts_with('{')
        {
            Ok(Self)
        } else {
            Err(D::Error::custom("expected an object"))
        }
    }
}

/// The bytes of a payload with a valid outline.
pub struct ValidPayload {
    pub bytes: Vec<u8>,
    pub song_count: i32,
    pub playlist_count: i32,
}

pub fn parse_payload(bytes: Vec<u8>) -> Result<ValidPayload, ApiError> {
    let text = str::from_utf8(&bytes).map_err(to_invalid_payload)?;
    // Serde would also fill the struct from an array.
    if !text.trim_start().starts_with('{') {
        return Err(to_invalid_payload("expected an object"));
    }
    let payload: BackupPayload = serde_json::from_str(text).map_err(to_invalid_payload)?;
    Ok(ValidPayload {
        song_count: payload.songs.len().try_into().map_err(to_invalid_payload)?,
        playlist_count: payload
            .playlists
            .len()
            .try_into()
            .map_err(to_invalid_payload)?,
        bytes,
    })
}

fn to_invalid_payload(cause: impl ToString) -> ApiError {
    // Serde quotes a string of the wrong type in full, and that can be the whole payload.
    const MAX_CAUSE_LENGTH: usize = 200;
    ApiError::InvalidPayload(cause.to_string().chars().take(MAX_CAUSE_LENGTH).collect())
}

#[cfg(test)]
mod tests {
    use proptest::collection::vec;
    use proptest::prelude::*;
    use serde_json::{Value, json};

    use super::*;
    use crate::test_support::create_proptest_config;

    fn generate_objects() -> impl Strategy<Value = Vec<Value>> {
        let object = any::<(String, String)>().prop_map(|(key, text)| json!({ key: [text, {}] }));
        vec(object, 0..5)
    }

    fn encode_payload(songs: &[Value], playlists: &[Value]) -> Vec<u8> {
        let payload =
            json!({ "songs": songs, "playlists": playlists, "entries": [{}], "settings": {} });
        serde_json::to_vec(&payload).unwrap()
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn songs_and_playlists_are_counted(songs in generate_objects(), playlists in generate_objects()) {
            let payload = parse_payload(encode_payload(&songs, &playlists)).unwrap();

            prop_assert_eq!(payload.song_count as usize, songs.len());
            prop_assert_eq!(payload.playlist_count as usize, playlists.len());
        }

        #[test]
        fn a_truncated_payload_is_refused(songs in generate_objects(), end: prop::sample::Index) {
            let mut bytes = encode_payload(&songs, &[]);
            bytes.truncate(end.index(bytes.len()));

            prop_assert!(matches!(parse_payload(bytes), Err(ApiError::InvalidPayload(_))));
        }

        #[test]
        fn a_corrupted_payload_is_refused_or_still_json(
            songs in generate_objects(),
            position: prop::sample::Index,
            byte: u8,
        ) {
            let mut bytes = encode_payload(&songs, &[]);
            *position.get_mut(&mut bytes) = byte;

            let is_json = serde_json::from_slice::<Value>(&bytes).is_ok();
            prop_assert!(parse_payload(bytes).is_err() || is_json);
        }
    }

    #[test]
    fn the_error_does_not_quote_a_long_value_in_full() {
        let bytes = serde_json::to_vec(&json!({ "songs": "a".repeat(10_000) })).unwrap();

        let error = parse_payload(bytes).err().unwrap();

        assert!(error.to_string().len() < 300);
    }
}
