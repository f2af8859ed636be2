use crate::error::ApiError;

/// Trims `value`, and refuses control characters and more than `max_length` characters.
pub fn parse_single_line<'a>(
    parameter: &str,
    value: &'a str,
    max_length: usize,
) -> Result<&'a str, ApiError> {
    let value = value.trim();
    if value.chars().count() > max_length || value.chars().any(char::is_control) {
        return Err(ApiError::InvalidRequest(format!(
            "{parameter} must have at most {max_length} characters and no control characters"
        )));
    }
    Ok(value)
}
