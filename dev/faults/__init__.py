"""Fault tests: the production server and a PostgreSQL cluster, both started for this run."""
