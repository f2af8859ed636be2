use std::collections::HashMap;

use serde_json::value::RawValue;

use crate::support::TestUser;

pub const MAX_PAYLOAD_BYTES: usize = 19_999_999;

/// A payload with one song. `title` is inserted as JSON source, so escapes stay as written.
pub fn create_payload(title: &str) -> String {
    format!(r#"{{"songs":[{{"title":"{title}"}}],"playlists":[],"entries":[],"settings":{{}}}}"#)
}

pub fn create_payload_of_size(size_bytes: usize) -> String {
    create_payload(&"a".repeat(size_bytes - create_payload("").len()))
}

/// Downloads the backup and returns the unparsed text of its payload.
pub async fn download_payload(user: &TestUser<'_>) -> String {
    let response = user.get_backup().await;
    assert_eq!(response.status(), 200);
    let fields: HashMap<String, Box<RawValue>> = response.json().await.unwrap();
    fields["payload"].get().to_owned()
}
