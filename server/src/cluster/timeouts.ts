// docs/cluster.md explains how these values depend on each other.

export const HEARTBEAT_INTERVAL_MS = 500;
/** After this much silence, either end closes the session that holds an instance's lock. */
export const SESSION_TIMEOUT_MS = 8000;
/** How long a lease outlasts both the instance's lock and its contact with every peer. */
export const LEASE_TIMEOUT_MS = 4000;
/** Exceeds `LEASE_TIMEOUT_MS`, so that an instance closes its rooms before a peer takes them. */
export const PEER_TIMEOUT_MS = 6000;
/** Limits one attempt to reconnect to PostgreSQL or NATS. */
export const RECONNECT_TIMEOUT_MS = 3000;
/** How long an instance may lack a service that a peer has. Exceeds `RECONNECT_TIMEOUT_MS`. */
export const ISOLATION_TIMEOUT_MS = 5000;
/** How long rooms stay open while no instance has the database. */
export const DATABASE_OUTAGE_TIMEOUT_MS = 60_000;
/** Below the 12 s for which the app waits for a reply. */
export const REQUEST_TIMEOUT_MS = 8000;
/** The shortest time between two recoveries from lost messages. Each peer reports the same fault. */
export const RECOVERY_INTERVAL_MS = 1000;
/** The interval between checks of sessions and memberships while a peer is unreachable. */
export const ACCESS_CHECK_INTERVAL_MS = 5000;
/** The interval between checks of the open sockets' sessions, for ends that no message announced. */
export const SESSION_CHECK_INTERVAL_MS = 10_000;
