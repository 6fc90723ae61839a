"""A stand-in for the API that serves `dev/fixtures`. It has no database and no business rules."""
