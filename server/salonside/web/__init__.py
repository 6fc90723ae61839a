"""HTTP concerns that belong to no domain."""
