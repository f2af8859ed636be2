use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;

use actix_web::HttpRequest;
use actix_web::http::header;
use anyhow::Context;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;

use crate::error::ApiError;

/// One subscriber controls a whole /64.
const IPV6_SUBNET_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// Limits the request rate per client address.
pub struct AddressLimiter {
    limiter: DefaultKeyedRateLimiter<IpAddr>,
    trusted_proxies: Vec<IpNet>,
}

impl AddressLimiter {
    pub fn new(requests_per_minute: NonZeroU32, trusted_proxies: Vec<IpNet>) -> Self {
        Self {
            limiter: RateLimiter::keyed(Quota::per_minute(requests_per_minute)),
            trusted_proxies,
        }
    }

    pub fn check_request(&self, request: &HttpRequest) -> Result<(), ApiError> {
        let key = match self.get_client_address(request)? {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_SUBNET_MASK),
            address => address,
        };
        self.limiter
            .check_key(&key)
            .map_err(|refusal| ApiError::RateLimited {
                retry_after: refusal.wait_time_from(self.limiter.clock().now()),
            })
    }

    pub fn remove_idle_entries(&self) {
        self.limiter.retain_recent();
        self.limiter.shrink_to_fit();
    }

    /// Walks `X-Forwarded-For` from the right while the sender is a trusted proxy. Entries
    /// further left are the client's own claims.
    fn get_client_address(&self, request: &HttpRequest) -> anyhow::Result<IpAddr> {
        let peer = request
            .peer_addr()
            .context("the connection has no peer address")?;
        let entries = request
            .headers()
            .get_all(header::X_FORWARDED_FOR)
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','));

        let mut address = peer.ip().to_canonical();
        for entry in entries.rev() {
            let is_trusted = self
                .trusted_proxies
                .iter()
                .any(|range| range.contains(&address));
            match String::from_utf8_lossy(entry).trim().parse::<IpAddr>() {
                Ok(forwarded_address) if is_trusted => address = forwarded_address.to_canonical(),
                _ => break,
            }
        }
        Ok(address)
    }
}
