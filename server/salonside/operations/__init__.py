"""Running the server: health, crash reports and the pruning of old rows."""
