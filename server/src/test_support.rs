use proptest::test_runner::{Config, RngSeed};

/// A fixed seed, so that every run checks the same cases.
pub fn create_proptest_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}
